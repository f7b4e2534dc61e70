import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/** Draws a few rows at a time, so that scrolling is never held up. Give it rows that are `memo`. */
export function LongList<Item>(props: FlatListProps<Item>): ReactElement {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={10}
      windowSize={5}
      {...props}
    />
  );
}
