import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  Marker,
  TransformRequestManager,
  type CameraRef,
  type LayerProps,
  type MapProps,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toLonLat } from '../domain/geo';
import { NOTHING } from './features';
import { MAP_IMAGES } from './images';
import { MapLabel } from './MapLabel';
import { MAX_ZOOM, PRESSABLE_LAYERS, SOURCE_IDS, TILE_BUFFER_PX } from './styling';
import { LABEL_DROP_PX, REACH_PX, type CanvasProps } from './types';

// OpenStreetMap's tile policy asks each app to name itself.
TransformRequestManager.addHeader({ id: 'agent', name: 'User-Agent', value: 'OfflineBirdSurveyLogger' });

/** A phone has nothing to fetch: loading this module is all there is to do. */
export function prepareMap(): void {}

export function MapCanvas({
  mapStyle,
  layers,
  data,
  labels,
  target,
  start,
  onUserMove,
  onSettle,
  onPressFeature,
  onLongPress,
}: CanvasProps): ReactElement {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [ready, setReady] = useState(false);
  const drawnLayers = useMemo(
    () => layers.map((layer) => <Layer key={layer.id} {...(layer as LayerProps)} />),
    [layers],
  );

  // Not by props, which would ignore a return to the same place after the user has panned away.
  useEffect(() => {
    if (ready) camera.current?.jumpTo({ center: toLonLat(target.centre), zoom: target.zoom });
  }, [ready, target]);

  async function press({ point: [x, y] }: PressEvent): Promise<void> {
    const hits = await map.current?.queryRenderedFeatures(
      [
        [x - REACH_PX, y - REACH_PX],
        [x + REACH_PX, y + REACH_PX],
      ],
      { layers: PRESSABLE_LAYERS },
    );
    if (hits?.[0]) onPressFeature?.(String(hits[0].properties?.id));
  }

  return (
    <Map
      ref={map}
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle as MapProps['mapStyle']}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setReady(true)}
      onPress={({ nativeEvent }) => press(nativeEvent)}
      onLongPress={({ nativeEvent: { lngLat } }) => onLongPress?.({ lon: lngLat[0], lat: lngLat[1] })}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove()}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onSettle({ centre: { lon: center[0], lat: center[1] }, zoom })
      }
    >
      <Camera
        initialViewState={{ center: toLonLat(start.centre), zoom: start.zoom }}
        ref={camera}
        maxZoom={MAX_ZOOM}
      />
      <Images images={MAP_IMAGES} />
      {SOURCE_IDS.map((id) => (
        <GeoJSONSource key={id} id={id} buffer={TILE_BUFFER_PX} data={data[id] ?? NOTHING} />
      ))}
      {drawnLayers}
      {labels.map((label) => (
        <Marker
          key={label.id}
          lngLat={toLonLat(label)}
          anchor="top"
          offset={[0, LABEL_DROP_PX]}
          pointerEvents="none"
          // Android gives a tap on a name to its marker alone, though a bird may lie under it.
          onPress={({ nativeEvent }) => press(nativeEvent)}
        >
          <MapLabel name={label.name} />
        </Marker>
      ))}
    </Map>
  );
}
