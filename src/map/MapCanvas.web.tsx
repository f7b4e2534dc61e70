import 'maplibre-gl/dist/maplibre-gl.css';
import { Asset } from 'expo-asset';
import {
  Map,
  Marker,
  prewarm,
  setWorkerUrl,
  type GeoJSONSource,
  type LayerSpecification,
  type StyleSpecification,
} from 'maplibre-gl';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { toLonLat } from '../domain/geo';
import { NOTHING } from './features';
import { MAP_IMAGES } from './images';
import { listenForLongPress } from './longPress';
import { MapLabel } from './MapLabel';
import { MAX_ZOOM, PRESSABLE_LAYERS, SOURCE_IDS, TILE_BUFFER_PX } from './styling';
import { LABEL_DROP_PX, REACH_PX, type CanvasProps } from './types';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');
const images = Object.entries(MAP_IMAGES).map(
  ([name, asset]) => [name, Object.assign(new Image(), { src: Asset.fromModule(asset).uri })] as const,
);

/** Starts the map's worker, and keeps it between maps. Loading this module has fetched the marks. */
export function prepareMap(): void {
  prewarm();
}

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
  const container = useRef<HTMLDivElement>(null);
  const sent = useRef<CanvasProps['data']>({});
  const [map, setMap] = useState<Map>();

  const userMoved = useEffectEvent(onUserMove);
  const settled = useEffectEvent(onSettle);
  const pressed = useEffectEvent((id: string) => onPressFeature?.(id));
  const held = useEffectEvent((lon: number, lat: number) => onLongPress?.({ lat, lon }));
  const opening = useEffectEvent(() => ({
    style: mapStyle as StyleSpecification,
    center: toLonLat(start.centre),
    zoom: start.zoom,
  }));

  useEffect(() => {
    if (!container.current) return;
    const created = new Map({
      container: container.current,
      ...opening(),
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      fadeDuration: 0,
      // A test does that, and here it would be repeated for each layer.
      validateStyle: false,
      locale: { 'Map.Title': 'Map' },
    });
    let removed = false;
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    // A tile that fails leaves the grid showing, which says all there is to say.
    created.on('error', (event) => 'tile' in event || console.error(event.error));
    created.on('movestart', ({ originalEvent }) => originalEvent && userMoved());
    created.on('moveend', () =>
      settled({
        centre: { lat: created.getCenter().lat, lon: created.getCenter().lng },
        zoom: created.getZoom(),
      }),
    );
    created.on('click', ({ point: { x, y } }) => {
      const within = (reach: number) =>
        created.queryRenderedFeatures(
          [
            [x - reach, y - reach],
            [x + reach, y + reach],
          ],
          { layers: PRESSABLE_LAYERS },
        )[0];
      const hit = created.getLayer('points') && (within(1) ?? within(REACH_PX));
      if (hit) pressed(String(hit.properties.id));
    });
    listenForLongPress(created.getCanvas(), (x, y) => held(...created.unproject([x, y]).toArray()));
    created.on('style.load', () => {
      for (const id of SOURCE_IDS)
        created.addSource(id, { type: 'geojson', data: NOTHING, buffer: TILE_BUFFER_PX });
      void Promise.allSettled(images.map(([, image]) => image.decode())).then(() => {
        if (removed) return;
        for (const [name, image] of images) if (image.naturalWidth > 0) created.addImage(name, image);
        sent.current = {};
        setMap(created);
      });
    });
    return () => {
      removed = true;
      created.remove();
    };
  }, []);

  useEffect(() => {
    for (const layer of layers) {
      if (map?.getLayer(layer.id)) map.removeLayer(layer.id);
      map?.addLayer(layer as LayerSpecification);
    }
  }, [map, layers]);

  useEffect(() => {
    if (!map) return;
    for (const id of SOURCE_IDS) {
      if (sent.current[id] !== data[id]) void map.getSource<GeoJSONSource>(id)?.setData(data[id] ?? NOTHING);
    }
    sent.current = data;
  }, [map, data]);

  useEffect(() => {
    map?.jumpTo({ center: toLonLat(target.centre), zoom: target.zoom ?? map.getZoom() });
  }, [map, target]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      {map && labels.map((label) => <Pinned key={label.id} map={map} {...label} />)}
    </>
  );
}

const Pinned = memo(function Pinned({
  map,
  lat,
  lon,
  name,
}: CanvasProps['labels'][number] & { map: Map }): ReactElement {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element, anchor: 'top', offset: [0, LABEL_DROP_PX] })
      .setLngLat([lon, lat])
      .addTo(map);
    element.setAttribute('inert', '');
    return () => void marker.remove();
  }, [map, element, lat, lon]);
  return createPortal(<MapLabel name={name} />, element);
});
