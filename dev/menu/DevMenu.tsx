import { useState, type ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { RowCard } from '../../src/components/Card';
import { Chip } from '../../src/components/Chip';
import { GroupLabel, PageHeading } from '../../src/components/Heading';
import { ListRow, ToggleRow } from '../../src/components/ListRow';
import { Row } from '../../src/components/Row';
import { PALETTES } from '../../src/theme/colors';
import { spacing } from '../../src/theme/tokens';
import { restartWithOption, TIME_MODES } from '../devOptions';
import type { DevRuntime } from '../devRuntime';
import { FAULTS, type Fault } from '../fakes/faults';
import { LOCATION_SCENARIOS } from '../fakes/location';
import { PEDOMETER_SCENARIOS } from '../fakes/pedometer';
import { WATCH_SCENARIOS } from '../fakes/watch';
import { addSampleHistory, TYPICAL_SESSION_COUNT } from '../sample/loadSampleData';

const OPTION_GROUPS = [
  { name: 'time', values: TIME_MODES.filter((mode) => mode !== 'manual') },
  { name: 'location', values: [undefined, ...LOCATION_SCENARIOS] },
  { name: 'pedometer', values: [undefined, ...PEDOMETER_SCENARIOS] },
  { name: 'watch', values: [undefined, ...WATCH_SCENARIOS] },
] as const;

/** A tab on the right edge that opens sample data, time scaling and fault injection. */
export function DevMenu({ runtime }: { runtime: DevRuntime }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <View style={styles.handle} />
      </Pressable>
      <Modal visible={isOpen} presentationStyle="pageSheet" onRequestClose={closeMenu}>
        <DevMenuContent runtime={runtime} onClose={closeMenu} />
      </Modal>
    </>
  );
}

function DevMenuContent(props: { runtime: DevRuntime; onClose: () => void }): ReactElement {
  const { options, services, fakes, stores } = props.runtime;
  const [activeFaults, setActiveFaults] = useState([...fakes.faults]);

  function setFault(fault: Fault, isActive: boolean): void {
    if (isActive) fakes.faults.add(fault);
    else fakes.faults.delete(fault);
    setActiveFaults([...fakes.faults]);
  }

  async function loadHistory(): Promise<void> {
    if (!stores) return;
    await addSampleHistory(stores.userData, services.clock, TYPICAL_SESSION_COUNT);
    props.onClose();
  }

  function interruptAudio(): void {
    fakes.audio.playbacks.at(-1)?.interrupt();
    props.onClose();
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <PageHeading title="Dev menu" subtitle="Choosing a chip restarts the app." />
      <RowCard>
        <ListRow
          title="Load sample history"
          subtitle="Sessions, practices and a calibration"
          onPress={() => void loadHistory()}
        />
        <ListRow title="Interrupt audio" subtitle="Needs time 10 or 60" onPress={interruptAudio} />
        {FAULTS.map((fault) => (
          <ToggleRow
            key={fault}
            title={fault}
            isOn={activeFaults.includes(fault)}
            onChange={(isActive) => setFault(fault, isActive)}
          />
        ))}
      </RowCard>
      {OPTION_GROUPS.map(({ name, values }) => (
        <View key={name} style={styles.group}>
          <GroupLabel title={name} />
          <Row>
            {values.map((value) => (
              <Chip
                key={value ?? 'default'}
                label={value ?? 'default'}
                isSelected={options[name] === value}
                onPress={() => void restartWithOption(name, value)}
              />
            ))}
          </Row>
        </View>
      ))}
      <Button label="Close" onPress={props.onClose} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tab: { position: 'absolute', top: '45%', right: 0, paddingLeft: 12, paddingVertical: 10 },
  handle: { width: 5, height: 36, borderRadius: 3, backgroundColor: 'rgba(128, 128, 128, 0.35)' },
  page: { backgroundColor: PALETTES.light.background },
  content: { padding: spacing.xl, gap: spacing.md, width: '100%', maxWidth: 480, margin: 'auto' },
  group: { gap: spacing.sm },
});
