import type { FeatureCollection } from 'geojson';

import type { Position } from '../domain/geo';
import type { MapLayer, SourceId } from './layers';

export interface Camera {
  centre: Position;
  zoom: number;
}

/** What `MapCanvas` takes on every target. */
export interface CanvasProps {
  layers: MapLayer[];
  /** Each is sent to the map only when it changes. */
  data: Partial<Record<SourceId, FeatureCollection>>;
  /** The map moves whenever this changes. With no zoom it keeps its own. */
  target: { centre: Position; zoom?: number };
  /** The camera at first. */
  start: Camera;
  onUserMove: () => void;
  onSettle: (camera: Camera) => void;
  onPressPoint?: (id: string) => void;
  onLongPress?: (position: Position) => void;
}

/** A tap counts for a point this near. */
export const REACH_PX = 22;
