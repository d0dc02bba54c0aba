import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/Card';
import { GroupLabel } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SOURCE_STATUS_STYLES } from '../../components/SourceBadges';
import type { Profile, ReferenceLink } from '../../domain/profile';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { joinFacts } from '../../i18n/joinFacts';
import { describeSource } from '../../i18n/profileText';
import { getProtocol } from '../../library/library';
import { openLink, type LinkOutcome } from '../../services/browser';
import { spacing } from '../../theme/tokens';

/** How far the target and its timing can be trusted, and the links behind them. */
export function SourcesCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const protocolName = useFormatter().formatProtocolName(getProtocol(profile.rhythmProtocolId));
  return (
    <>
      <GroupLabel title={t('targets.detail.sources')} />
      <RowCard>
        <ListRow
          {...SOURCE_STATUS_STYLES[profile.sourceStatus]}
          title={describeSource(profile, t)}
          subtitle={t(`targets.sourceStatusHint.${profile.sourceStatus}`)}
        />
        <ListRow
          icon="stopwatch"
          title={joinFacts([t(`common.exactness.${profile.exactness}`), protocolName])}
          subtitle={t(`targets.availabilityHint.${profile.exactness}`)}
        />
        {profile.links.map((link) => (
          <LinkRow key={link.url} link={link} />
        ))}
      </RowCard>
    </>
  );
}

function LinkRow({ link }: { link: ReferenceLink }): ReactElement {
  const { t } = useTranslation();
  const { browser, network } = useServices();
  const [outcome, setOutcome] = useState<LinkOutcome>('opened');
  const host = new URL(link.url).hostname.replace(/^www\./, '');
  return (
    <>
      <ListRow
        role="link"
        icon="document-text-outline"
        title={link.label}
        subtitle={joinFacts([link.official && t('targets.detail.official'), host])}
        accessory={<Icon name="open-outline" color="textSecondary" />}
        onPress={() => void openLink(browser, network, link.url).then(setOutcome)}
      />
      {outcome !== 'opened' && (
        <View style={styles.notice}>
          <Notice
            kind="error"
            title={t(
              outcome === 'offline' ? 'common.needsConnection' : 'targets.detail.linkFailed',
            )}
            message={outcome === 'offline' ? t('targets.detail.linkOffline') : link.url}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.md } });
