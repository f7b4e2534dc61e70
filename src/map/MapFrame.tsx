import {
  Component,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { formatLength } from '../domain/geo';
import { roundStep } from '../domain/numbers';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { space, themedStyles, useTheme } from '../ui/theme';
import { gridAt, gridFeatures } from './grid';
import { labelsInView } from './labels';
import { mapLayers } from './layers';
import { MapCanvas } from './MapCanvas';
import { metresPerPixel, type Camera } from '../domain/mercator';
import type { CanvasProps, Scene } from './types';

/** Europe, for a map that has nothing to show yet. */
export const OVERVIEW: Camera = { centre: { lat: 52, lon: 8 }, zoom: 3 };
const SCALE_PX = 124;
/** More marks than this would hide each other, and the site, at their full size. */
const CROWD = 150;

interface Props extends Omit<CanvasProps, 'mapStyle' | 'layers' | 'labels' | 'onSettle' | 'onUserMove'> {
  scene: Scene;
  onUserMove?: CanvasProps['onUserMove'];
  /** The height of whatever floats over the bottom edge. */
  insetBottom?: number;
  onSettle?: CanvasProps['onSettle'];
  children?: ReactNode;
}

/** A map of the site, with its grid, scale bar and credit. */
export function MapFrame({
  scene: { backdrop, site, labels },
  onUserMove,
  insetBottom = 0,
  data,
  onSettle,
  children,
  ...canvas
}: Props): ReactElement {
  const styles = useStyles();
  const { dark } = useTheme();
  const [camera, setCamera] = useState(canvas.start);
  const crowded = (data.points?.features.length ?? 0) + (data.flights?.features.length ?? 0) > CROWD;
  const layers = useMemo(() => mapLayers(backdrop, dark, crowded), [backdrop, dark, crowded]);
  const shownLabels = useMemo(() => labelsInView(labels, camera), [labels, camera]);
  const [gridStep, gridX, gridY] = gridAt(camera);
  const grid = useMemo(() => gridFeatures(gridStep, gridX, gridY), [gridStep, gridX, gridY]);

  const perPixel = metresPerPixel(camera.centre.lat, camera.zoom);
  const scaleM = roundStep(perPixel * SCALE_PX);

  const report = useEffectEvent((settled: Camera) => onSettle?.(settled));
  useEffect(() => void report(camera), [camera]);

  return (
    <View testID="map" style={styles.frame}>
      <MapGuard>
        <MapCanvas
          {...canvas}
          key={backdrop.key}
          mapStyle={backdrop.style}
          layers={layers}
          labels={shownLabels}
          data={{ ...data, grid, site }}
          onUserMove={() => onUserMove?.()}
          onSettle={setCamera}
        />
      </MapGuard>
      {camera.zoom < (backdrop.fromZoom ?? -Infinity) && (
        <Text variant="caption" style={styles.tooFar}>
          Zoom in to see the basemap
        </Text>
      )}
      <View style={[styles.foot, { bottom: insetBottom + space.xs }]}>
        <View style={[styles.scale, { width: scaleM / perPixel }]}>
          <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
            {formatLength(scaleM).replace('.0', '')}
          </Text>
        </View>
        {backdrop.credit !== '' && (
          <Text variant="caption" numberOfLines={2} allowFontScaling={false} style={styles.credit}>
            {backdrop.credit}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** Recording goes on where the map cannot, as in a browser without WebGL. */
class MapGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <EmptyState title="The map cannot be drawn" message="Recording still works. Points are in the list." />
    );
  }
}

const useStyles = themedStyles((theme) => ({
  frame: { flex: 1, backgroundColor: theme.tint },
  foot: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  scale: {
    alignItems: 'center',
    borderBottomWidth: 3,
    borderColor: theme.ink,
    backgroundColor: `${theme.surface}cc`,
  },
  tooFar: {
    position: 'absolute',
    top: space.xs,
    alignSelf: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: theme.warningGround,
    pointerEvents: 'none',
  },
  credit: {
    flexShrink: 1,
    marginLeft: space.sm,
    paddingHorizontal: space.xs,
    backgroundColor: `${theme.surface}cc`,
  },
}));
