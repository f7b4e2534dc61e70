import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { byStamp, conflictsIn, type Change } from '../../domain/log/changes';
import { historyOf, signatureOf } from '../../domain/log/history';
import { loadLog } from '../../store/log/conflicts';
import { changes } from '../../store/schema';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';
import { useNames } from './useNames';

function Entries({ log }: { log: Change[] }): ReactElement[] {
  const names = useNames();
  return useMemo(() => historyOf(log, names), [log, names]).map(({ id, signature, lines }) => (
    <View key={id}>
      <Hint>{signature}</Hint>
      <Text variant="small" selectable>
        {lines.join('\n')}
      </Text>
    </View>
  ));
}

/** A record's history, folded away at the foot of its sheet. */
export function HistoryRow({
  recordId,
  label = 'History',
}: {
  recordId: string;
  label?: string;
}): ReactElement | null {
  const [open, setOpen] = useState(false);
  const log = useStoreQuery(['log', recordId], [changes], (db) => loadLog(db, recordId), { gcTime: 0 }).data;
  const latest = log && [...log].sort(byStamp).at(-1);
  if (!latest) return null;
  return (
    <>
      {conflictsIn(log).length > 0 && (
        <Notice message="A merge left this in conflict. Decide it under the project’s Backup and team." />
      )}
      <Row
        label={label}
        detail={`${log.length > 1 ? 'Last changed' : 'Recorded'}: ${signatureOf(latest)}`}
        aria-expanded={open}
        trailing={<Icon name={open ? 'down' : 'forward'} tone="muted" size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open && <Entries log={log} />}
    </>
  );
}
