import { getLocales } from 'expo-localization';
import { useRef, useState } from 'react';

import { useDatabase } from '../../data/DataProvider';
import { useSettings } from '../../data/useSettings';
import { STANDARD_CSV } from '../../formats/csv';
import { newId, now } from '../../platform/device';
import { files } from '../../platform/files';
import { sharing } from '../../platform/sharing';
import type { ExportRecord } from '../../store/exports';
import { exportSurveys, type ExportRequest } from '../../transfer/exportSurveys';
import { showBanner } from '../../ui/overlays';

interface Exporter {
  run: (what: Pick<ExportRequest, 'project' | 'surveyId' | 'formats'>) => Promise<void>;
  cancel: () => void;
  /** Null unless an export is running. */
  percent: number | null;
  /** The files of the last run: none if there was nothing to export. */
  made: ExportRecord[] | null;
}

export function useExport(): Exporter {
  const db = useDatabase();
  const { csvStyle } = useSettings();
  const running = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [made, setMade] = useState<ExportRecord[] | null>(null);

  const run: Exporter['run'] = async (what) => {
    if (running.current) return;
    const { signal } = (running.current = new AbortController());
    const dialect =
      csvStyle === 'excel'
        ? { byteOrderMark: true, decimalComma: getLocales()[0].decimalSeparator === ',' }
        : STANDARD_CSV;
    setMade(null);
    try {
      const records = await exportSurveys(db, files, {
        ...what,
        dialect,
        now: now(),
        newId,
        signal,
        onProgress: (share) => setPercent(Math.floor(share * 100)),
      });
      setMade(records);
      if (sharing.verb === 'Download') for (const { filePath } of records) await sharing.share(filePath);
    } catch (error) {
      if (!signal.aborted) showBanner(`Not exported. ${(error as Error).message}`);
    } finally {
      running.current = null;
      setPercent(null);
    }
  };

  return { run, cancel: () => running.current?.abort(), percent, made };
}
