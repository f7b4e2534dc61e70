import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { conflictsIn } from '../../domain/log/changes';
import { historyOf } from '../../domain/log/history';
import { countOf } from '../../domain/numbers';
import { loadLog } from '../../store/log/conflicts';
import { changes } from '../../store/schema';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';

/** A record's history, folded away at the foot of its sheet. */
export function HistoryRow({ recordId }: { recordId: string }): ReactElement | null {
  const [open, setOpen] = useState(false);
  const log =
    useStoreQuery(['log', recordId], [changes], (db) => loadLog(db, recordId), { gcTime: 0 }).data ?? [];
  const entries = historyOf(log);
  if (entries.length === 0) return null;
  return (
    <>
      {conflictsIn(log).length > 0 && (
        <Notice message="A merge left this in conflict. Decide it under the project’s Backup and team." />
      )}
      <Row
        label="History"
        detail={countOf(entries.length, 'entry', 'entries')}
        aria-expanded={open}
        trailing={<Icon name={open ? 'down' : 'forward'} tone="muted" size={18} />}
        onPress={() => setOpen(!open)}
      />
      {open &&
        entries.map(({ id, signature, lines }) => (
          <View key={id}>
            <Hint>{signature}</Hint>
            <Text variant="small" selectable>
              {lines.join('\n')}
            </Text>
          </View>
        ))}
    </>
  );
}
