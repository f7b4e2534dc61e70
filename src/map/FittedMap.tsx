import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Position } from '../domain/geo';
import { fit, type Camera } from '../domain/mercator';
import { IconButton } from '../ui/Button';
import { layout } from '../ui/layout';
import { space } from '../ui/theme';
import { MapFrame, OVERVIEW } from './MapFrame';

interface Props extends Omit<ComponentProps<typeof MapFrame>, 'start' | 'target' | 'data'> {
  data?: ComponentProps<typeof MapFrame>['data'];
  /** The map brings these into view, and does so again whenever they change. */
  focus: readonly Position[];
  /** Where the basemap starts, below which there would be nothing to see. */
  minZoom?: number;
}

const MARGIN_PX = 56;
const NO_DATA = {};

/** A map that stands still on its subject, filling whatever room it is given. */
export function FittedMap({ focus, minZoom = 0, data = NO_DATA, children, ...frame }: Props): ReactElement {
  const [size, setSize] = useState<{ width: number; height: number }>();
  const [view, setView] = useState<{ of: string; camera: Camera }>();
  const fitted = useMemo(
    () => (size && fit(focus, size.width - MARGIN_PX, size.height - MARGIN_PX)) ?? OVERVIEW,
    [focus, size],
  );
  const camera = { ...fitted, zoom: Math.max(fitted.zoom, minZoom) };
  // By value, so that reading the same site again does not undo the user's panning.
  const subject = useMemo(() => JSON.stringify([fit(focus, 1), minZoom]), [focus, minZoom]);
  if (size && view?.of !== subject) setView({ of: subject, camera });

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > MARGIN_PX && setSize(nativeEvent.layout)}
    >
      {view && (
        <MapFrame {...frame} data={data} start={view.camera} target={view.camera}>
          {children}
          {focus.length > 0 && (
            <IconButton
              raised
              icon="site"
              label="Zoom to site"
              onPress={() => setView({ of: subject, camera })}
              style={styles.zoom}
            />
          )}
        </MapFrame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ zoom: { position: 'absolute', right: space.md, bottom: 32 } });
