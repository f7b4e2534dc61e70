import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Table } from '../../analysis/present/table';
import { sumOf } from '../../domain/numbers';
import { Card } from '../../ui/Card';
import { Hint, Text } from '../../ui/Text';
import { space, themedStyles } from '../../ui/theme';
import { CardLink } from './CardLink';

const CELL_PX = 7.8;
const HEADING_PX = 6.6;
/** Longer words wrap, as does a figure that has spaces. */
const WORD_CHARACTERS = 9;
const FIRST_ROWS = 40;

const longestWord = (texts: string[]): number =>
  texts.flatMap((text) => text.split(' ')).reduce((most, { length }) => Math.max(most, length), 0);

/** It fills the width, and scrolls sideways when its columns need more. */
export function TableView({ table }: { table: Table }): ReactElement {
  const { title, columns, wordColumns = 1, note } = table;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [whole, setWhole] = useState(false);
  const rows = whole ? table.rows : table.rows.slice(0, FIRST_ROWS);
  const shapes = columns.map((heading, index) => {
    const isWords = index < wordColumns;
    const texts = rows.map(({ cells }) => cells[index] ?? '');
    const leastPx = Math.max(
      longestWord([heading]) * HEADING_PX,
      (isWords ? WORD_CHARACTERS : longestWord(texts)) * CELL_PX,
    );
    // Spare room goes to the columns that would otherwise wrap.
    const wantedPx = texts.reduce(
      (most, { length }) => Math.max(most, length * CELL_PX),
      heading.length * HEADING_PX,
    );
    return {
      width: leastPx * fontScale + space.sm,
      flexGrow: Math.max(0, wantedPx - leastPx) + 10,
      textAlign: isWords ? 'left' : 'right',
    } as const;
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
      {rows.length < table.rows.length && (
        <CardLink label={`Show all ${table.rows.length} rows`} onPress={() => setWhole(true)} />
      )}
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
