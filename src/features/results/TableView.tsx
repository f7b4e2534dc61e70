import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Table } from '../../analysis/present/table';
import { sumOf } from '../../domain/numbers';
import { Card } from '../../ui/Card';
import { Hint, Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';

const DIGIT_PX = 8.4;
/** Longer words wrap. */
const WORD_CHARACTERS = 11;

/** It fills the width, and scrolls sideways when its columns need more. */
export function TableView({
  table: { title, columns, wordColumns = 1, rows, note },
}: {
  table: Table;
}): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const shapes = columns.map((heading, index) => {
    const isWords = index < wordColumns;
    const pieces = [heading, ...rows.map(({ cells }) => cells[index] ?? '')].flatMap((text) =>
      isWords || /\d – \d/.test(text) ? text : text.split(' '),
    );
    const longest = pieces.reduce((most, { length }) => Math.max(most, length), 0);
    const width = (isWords ? Math.min(longest, WORD_CHARACTERS) : longest) * DIGIT_PX * fontScale + space.sm;
    return { width, flexGrow: isWords ? 3 : 1, textAlign: isWords ? 'left' : 'right' } as const;
  });

  const line = ({ cells, strong }: Table['rows'][number], key: number): ReactElement => (
    <View key={key} role="row" style={[styles.row, strong && styles.total]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={key < 0 ? 'columnheader' : 'cell'}
          variant={key < 0 ? 'caption' : strong ? 'label' : 'small'}
          tone={key < 0 ? 'muted' : 'ink'}
          style={[styles.cell, shapes[index]]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
  return (
    <>
      <ScrollView horizontal tabIndex={0} style={styles.scroll} contentContainerStyle={styles.grow}>
        <View
          role="table"
          aria-label={title}
          style={[styles.grow, { width: sumOf(shapes, ({ width }) => width) }]}
        >
          {line({ cells: columns }, -1)}
          {rows.map(line)}
        </View>
      </ScrollView>
      {note ? <Hint>{note}</Hint> : null}
    </>
  );
}

/** Nothing, for a table with no rows. */
export function TableCard({ table }: { table: Table }): ReactElement | null {
  return table.rows.length > 0 ? (
    <Card title={table.title}>
      <TableView table={table} />
    </Card>
  ) : null;
}

const useStyles = themedStyles((theme) => ({
  scroll: { flexGrow: 0 },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: theme.line },
  total: { backgroundColor: theme.paper },
  cell: { paddingHorizontal: space.xs, paddingVertical: 6, fontVariant: ['tabular-nums'] },
}));
