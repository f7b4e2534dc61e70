import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Zone } from '../../domain/bands';
import type { Position } from '../../domain/geo';
import { LineCanvas } from '../../map/LineCanvas';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { space } from '../../ui/theme';
import { DoneFooter, type Interruptible } from './footers';
import type { WatchMap } from './useWatchMap';

const TOOLS = ['Draw', 'Move map'] as const;

interface Props extends Interruptible {
  map: WatchMap;
  line: Position[];
  zone: Zone | null;
  onChange: (line: Position[]) => void;
  onClose: () => void;
}

export function DrawSheet({ map, line: given, zone, onChange, onStartFlight, onClose }: Props): ReactElement {
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('Draw');
  /** The line after each stroke or redraw, for Undo to step back through. */
  const [versions, setVersions] = useState([given]);
  const line = useMemo(() => versions.at(-1) ?? [], [versions]);

  function keep(next: Position[][]): void {
    const drawn = next.at(-1) ?? [];
    setVersions(next);
    onChange(drawn.length > 1 ? drawn : []);
  }

  return (
    <Sheet
      title="Flight line"
      broad
      scroll={false}
      onClose={onClose}
      footer={<DoneFooter onStartFlight={onStartFlight} onClose={onClose} />}
    >
      <View style={styles.tools}>
        <Choices hideLabel label="What a finger does" options={TOOLS} value={tool} onChange={setTool} />
        <View style={layout.row}>
          <Button
            kind="plain"
            label="Undo"
            disabled={versions.length < 2}
            onPress={() => keep(versions.slice(0, -1))}
          />
          <Button
            kind="plain"
            label="Redraw"
            disabled={line.length === 0}
            onPress={() => keep([...versions, []])}
          />
        </View>
      </View>
      <Hint style={styles.hint}>
        {line.length === 1 ? 'A line needs a second point.' : 'Drag or tap, from first seen to last.'}
      </Hint>
      <LineCanvas
        {...map}
        line={line}
        zone={zone}
        drawing={tool === 'Draw'}
        onStroke={(stroke) => keep([...versions, [...line, ...stroke]])}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
  },
  hint: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
