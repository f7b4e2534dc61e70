import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Table } from '../../analysis/present/table';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

/** Each line with its source beneath. Lines that share a source show it once. */
export function WorkingCard({ table: { title, rows } }: { table: Table }): ReactElement {
  const styles = useStyles();
  return (
    <Card title={title}>
      <View role="list">
        {rows.map(({ cells: [what, value, how] }, index) => (
          <View
            key={index}
            role="listitem"
            style={[styles.line, how !== rows[index - 1]?.cells[2] && styles.ruled]}
          >
            <View style={styles.pair}>
              <Text variant="small">{what}</Text>
              <Text selectable variant="label">
                {value}
              </Text>
            </View>
            {how !== rows[index + 1]?.cells[2] && (
              <Text selectable variant="caption" tone="muted">
                {how}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  line: { gap: 2, paddingBottom: 6 },
  ruled: { paddingTop: 6, borderTopWidth: 1, borderColor: theme.line },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
}));
