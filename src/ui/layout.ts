import { StyleSheet } from 'react-native';

import { radius, space } from './theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: space.sm },
  shrink: { flexShrink: 1 },
  /** The main one of two buttons in a row. */
  main: { flex: 2 },
  row: { flexDirection: 'row', gap: space.sm },
  centredRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  list: { flexGrow: 1, gap: space.sm, padding: space.md },
  /** A list beside a map. */
  split: { flex: 1, flexDirection: 'row' },
  side: { width: 400 },
  /** A map inside a sheet or card. */
  inset: { height: 300, borderRadius: radius.card, overflow: 'hidden' },
});
