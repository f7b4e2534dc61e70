import type { ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { useSite } from '../../data/useSite';
import { useStoreQuery } from '../../data/useStoreQuery';
import { titleOf, type Observation } from '../../domain/observation';
import type { Project } from '../../domain/project';
import { now } from '../../platform/device';
import { undoDelete } from '../../store/log/undo';
import { deleteObservation, loadObservation } from '../../store/observations';
import { observations } from '../../store/schema';
import { Button } from '../../ui/Button';
import { Facts } from '../../ui/Facts';
import { layout } from '../../ui/layout';
import { confirmDelete, showToast } from '../../ui/overlays';
import { Sheet } from '../../ui/Sheet';
import { HistoryRow } from '../backup';
import { pointFacts } from './pointFacts';
import type { Recorder } from './useRecorder';

interface Props {
  observationId: string;
  project: Project;
  recorder: Recorder;
  onClose: () => void;
}

export function PointSheet({ observationId, project, recorder, onClose }: Props): ReactElement | null {
  const site = useSite(project.id);
  const record = useStoreQuery(
    ['observation', observationId],
    [observations],
    (db) => loadObservation(db, observationId),
    { gcTime: 0 },
  ).data;
  const restore = useAction(undoDelete).mutate;
  const remove = useAction(async (db, doomed: Observation) => {
    const deleted = await deleteObservation(db, doomed, now().at);
    onClose();
    showToast(`${titleOf(doomed)} deleted`, { label: 'Undo', onPress: () => restore(deleted) });
  }).mutate;
  if (!record) return null;

  const askToDelete = async (): Promise<void> => {
    if (await confirmDelete(titleOf(record), 'You have five seconds to undo it.')) remove(record);
  };

  const edit = (): void => {
    onClose();
    recorder.edit(record);
  };

  return (
    <Sheet
      title={titleOf(record)}
      onClose={onClose}
      footer={
        <>
          <Button large kind="danger" label="Delete" onPress={askToDelete} style={layout.fill} />
          <Button large label="Edit" onPress={edit} style={layout.main} />
        </>
      }
    >
      <Facts facts={pointFacts(record, project, site?.turbines ?? [])} />
      <HistoryRow recordId={record.id} />
    </Sheet>
  );
}
