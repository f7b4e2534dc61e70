import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useStoreQuery } from '../../data/useStoreQuery';
import { titleOf, type Observation } from '../../domain/observation';
import { now } from '../../platform/device';
import { addObservation, deleteObservation, loadObservation } from '../../store/observations';
import { observations } from '../../store/schema';
import { Button } from '../../ui/Button';
import { confirm, showToast } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { pointFacts } from './pointFacts';
import type { Recorder } from './useRecorder';

interface Props {
  observationId: string;
  recorder: Recorder;
  onClose: () => void;
}

export function PointSheet({ observationId, recorder, onClose }: Props): ReactElement | null {
  const record = useStoreQuery(
    ['observation', observationId],
    [observations],
    (db) => loadObservation(db, observationId),
    { gcTime: 0 },
  ).data;
  const restore = useAction(addObservation).mutate;
  const remove = useAction(async (db, doomed: Observation) => {
    await deleteObservation(db, doomed, now().at);
    onClose();
    showToast(`${titleOf(doomed)} deleted`, { label: 'Undo', onPress: () => restore(doomed) });
  }).mutate;
  if (!record) return null;

  const askToDelete = async (): Promise<void> => {
    const question = { title: `Delete ${titleOf(record)}?`, message: 'You have five seconds to undo it.' };
    if (await confirm({ ...question, label: 'Delete', danger: true })) remove(record);
  };

  const edit = (): void => {
    onClose();
    // iOS will not present a sheet in the same frame as it dismisses one.
    requestAnimationFrame(() => recorder.edit(record));
  };

  return (
    <Sheet
      title={titleOf(record)}
      onClose={onClose}
      footer={
        <>
          <Button large kind="danger" label="Delete" onPress={askToDelete} style={styles.narrow} />
          <Button large label="Edit" onPress={edit} style={styles.wide} />
        </>
      }
    >
      {pointFacts(record).map(([name, value]) => (
        <View key={name} style={styles.fact}>
          <Text variant="small" tone="muted" style={styles.narrow}>
            {name}
          </Text>
          <Text selectable tone={value ? 'ink' : 'muted'} style={styles.wide}>
            {value || '–'}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  narrow: { flex: 1 },
  wide: { flex: 2 },
});
