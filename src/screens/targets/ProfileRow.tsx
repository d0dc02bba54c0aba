import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { SourceBadges } from '../../components/SourceBadges';
import { type Profile } from '../../domain/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { joinFacts } from '../../i18n/joinFacts';
import { describeProfile, describeSource } from '../../i18n/profileText';
import { getProtocol } from '../../library/library';
import { hasShortLane } from '../../library/shortLane';
import { spacing } from '../../theme/tokens';

interface ProfileRowProps {
  profile: Profile;
  onPress: (profileId: string) => void;
}

export const ProfileRow = memo(function ProfileRow({
  profile,
  onPress,
}: ProfileRowProps): ReactElement {
  const { t, i18n } = useTranslation();
  const protocol = getProtocol(profile.rhythmProtocolId);
  const score = useFormatter().formatTarget(profile);
  const meaning = t(`common.targetMeaning.${profile.targetMeaning}`);
  const description = joinFacts([
    describeProfile(profile, t, i18n.language),
    hasShortLane(protocol) && t('common.lane', { shuttleM: protocol.shuttleM }),
  ]);
  const label = joinFacts([
    profile.organization,
    description,
    `${meaning} ${score.text}`,
    describeSource(profile, t),
    t(`common.exactness.${profile.exactness}`),
  ]);
  return (
    <TouchableCard label={label} onPress={() => onPress(profile.id)} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <AppText variant="headline">{profile.organization}</AppText>
          <AppText color="textSecondary">{description}</AppText>
        </View>
        <View style={styles.score}>
          <AppText variant="metric" color="primary">
            {score.value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {score.label}
          </AppText>
        </View>
      </View>
      <Row isSpread>
        <SourceBadges source={profile} exactness={profile.exactness} />
        <AppText variant="badge" color="textSecondary">
          {meaning}
        </AppText>
      </Row>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, gap: spacing.sm },
  top: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  score: { alignItems: 'flex-end', marginTop: -spacing.xs },
});
