import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import { useTask, type Task } from '../../data/useTask';
import { STANDARD_CSV } from '../../formats/csv';
import { newId, now } from '../../platform/device';
import { sharing } from '../../platform/sharing';
import type { Database } from '../../store/database';
import { loadExports, type ExportRecord } from '../../store/exports';
import { exportRecords } from '../../store/schema';
import type { ExportRequest } from '../../transfer/exportSurveys';

type Circumstances = Pick<ExportRequest, 'dialect' | 'now' | 'newId' | 'signal' | 'onProgress'>;

export interface Exporter {
  run: (write: (db: Database, circumstances: Circumstances) => Promise<ExportRecord[]>) => void;
  task: Task;
  /** The last run found nothing to export. */
  nothingMade: boolean;
  /** The files of the last run, and the project's others. */
  fresh: ExportRecord[];
  earlier: ExportRecord[];
  /** Makes the last run an earlier one. */
  forget: () => void;
}

/** Makes files. A browser downloads them at once. */
export function useExport(projectId: string): Exporter {
  const { csvStyle } = useSettings();
  const task = useTask();
  const [made, setMade] = useState<ExportRecord[] | null>(null);
  const dialect =
    csvStyle === 'excel'
      ? { byteOrderMark: true, decimalComma: getLocales()[0].decimalSeparator === ',' }
      : STANDARD_CSV;

  const run: Exporter['run'] = (write) =>
    task.run('Not exported.', async (db, progress) => {
      setMade(null);
      const records = await write(db, { ...progress, dialect, now: now(), newId });
      setMade(records);
      if (sharing.verb === 'Download') for (const { filePath } of records) await sharing.share(filePath);
    });

  const all =
    useStoreQuery(['exports', projectId], [exportRecords], (db) => loadExports(db, projectId)).data ?? [];
  const fresh = all.filter(({ id }) => made?.some((record) => record.id === id));
  const earlier = all.filter((record) => !fresh.includes(record));
  return { run, task, nothingMade: made?.length === 0, fresh, earlier, forget: () => setMade(null) };
}
