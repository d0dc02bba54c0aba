import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/useAppStore';
import { ActivityBadge } from './ActivityBadge';
import { useAccent, useLiveBeep } from './useLiveBeep';

/** The kind of session, and its sound and vibration switches. A test's beeps have no switch. */
export function LiveBeepHeader(): ReactElement {
  const { t } = useTranslation();
  const { kind, workout } = useLiveBeep((live) => live.setup);
  const { hasBeeps, hasSpeech, hasHaptics } = useLiveBeep((live) => live.outputs);
  const setOutputs = useAppStore('beep', (state) => state.setOutputs);
  const { spokenLevelsEnabled, hapticSupport } = useAppStore('settings', (state) => state.settings);
  return (
    <View style={styles.header}>
      <Row style={styles.badge}>
        <ActivityBadge kind={kind} exactness={workout.exactness} />
      </Row>
      {kind === 'formalTest' ? (
        <IconSwitch
          label={t('beep.live.spokenLevels')}
          icon={hasSpeech ? 'megaphone' : 'megaphone-outline'}
          isOn={hasSpeech}
          onChange={(isOn) => setOutputs({ hasSpeech: isOn })}
        />
      ) : (
        <IconSwitch
          label={t('beep.live.beeps')}
          icon={hasBeeps ? 'volume-high' : 'volume-mute-outline'}
          isOn={hasBeeps}
          onChange={(isOn) =>
            setOutputs({ hasBeeps: isOn, hasSpeech: isOn && spokenLevelsEnabled })
          }
        />
      )}
      {hapticSupport !== 'unsupported' && (
        <IconSwitch
          label={t('beep.live.haptics')}
          icon={hasHaptics ? 'pulse' : 'remove-outline'}
          isOn={hasHaptics}
          onChange={(isOn) => setOutputs({ hasHaptics: isOn })}
        />
      )}
    </View>
  );
}

interface IconSwitchProps {
  label: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

function IconSwitch({ label, icon, isOn, onChange }: IconSwitchProps): ReactElement {
  const accent = useAccent();
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.switch}
    >
      <Icon name={icon} size={24} color={isOn ? accent : 'textSecondary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -6 },
  badge: { flex: 1 },
  switch: { alignItems: 'center', justifyContent: 'center' },
});
