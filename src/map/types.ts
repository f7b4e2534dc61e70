import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import type { Position } from '../domain/geo';
import type { Camera } from '../domain/mercator';
import type { Backdrop } from './backdrop';
import type { MapLayer, SourceId } from './styling';

interface Label extends Position {
  id: string;
  name: string;
}

/** What every map of a project shows beneath its birds. */
export interface Scene {
  backdrop: Backdrop;
  site: FeatureCollection;
  labels: readonly Label[];
  /** What zooming to the site brings into view. */
  extent: readonly Position[];
}

/** What `MapCanvas` takes on every target. */
export interface CanvasProps {
  /** Read once: a phone reloads the map if it changes. */
  mapStyle: StyleSpecification;
  layers: MapLayer[];
  /** Each is sent to the map only when it changes. */
  data: Partial<Record<SourceId, FeatureCollection>>;
  /** Drawn as views, which need no fonts to be fetched and so work in any script. */
  labels: readonly Label[];
  /** The map moves whenever this changes. With no zoom it keeps its own. */
  target: { centre: Position; zoom?: number };
  /** The camera at first. */
  start: Camera;
  onUserMove: () => void;
  onSettle: (camera: Camera) => void;
  /** A bird, a flight, a turbine or a vantage point. */
  onPressFeature?: (id: string) => void;
  onLongPress?: (position: Position) => void;
}

/** A tap counts for a feature this near. */
export const REACH_PX = 22;
/** From a landmark's middle down to its name. */
export const LABEL_DROP_PX = 10;
