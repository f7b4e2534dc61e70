import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { useSettings } from '../../data/useSettings';
import { useTask, type Task } from '../../data/useTask';
import { STANDARD_CSV } from '../../formats/csv';
import { newId, now } from '../../platform/device';
import { sharing } from '../../platform/sharing';
import type { Database } from '../../store/database';
import type { ExportRecord } from '../../store/exports';
import type { ExportRequest } from '../../transfer/exportSurveys';

type Circumstances = Pick<ExportRequest, 'dialect' | 'now' | 'newId' | 'signal' | 'onProgress'>;

export interface Exporter {
  run: (write: (db: Database, circumstances: Circumstances) => Promise<ExportRecord[]>) => void;
  task: Task;
  /** The files of the last run: none if there was nothing to export. */
  made: ExportRecord[] | null;
}

/** Makes files. A browser downloads them at once. */
export function useExport(): Exporter {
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

  return { run, task, made };
}
