import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';

/** One scrolling line of chips. Undo sits at its end, where a toast would cover a height button. */
export function ChipStrip({
  label,
  undo,
  children,
}: {
  label?: string;
  undo: (() => void) | null;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.centredRow}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={layout.fill}>
        <View role={label ? 'radiogroup' : undefined} aria-label={label} style={layout.centredRow}>
          {children}
        </View>
      </ScrollView>
      {undo && <Button kind="plain" label="Undo" onPress={undo} />}
    </View>
  );
}
