import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useSettings } from '../../data/useSettings';
import type { Basemap } from '../../domain/basemap';
import { formatBytes } from '../../domain/numbers';
import { files } from '../../platform/files';
import { showBasemap } from '../../store/basemaps';
import { deleteBasemap } from '../../transfer/basemaps';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { confirmDelete } from '../../ui/overlays';
import { RadioRow } from '../../ui/RadioRow';
import { Hint } from '../../ui/Text';

function describe({
  sizeBytes,
  vectorLayers,
  minZoom,
  maxZoom,
  bounds: [west, south, east, north],
  attribution,
}: Basemap): string {
  const degrees = (value: number, [below, above]: string): string =>
    `${Math.abs(value).toFixed(2)}°${value < 0 ? below : above}`;
  return [
    `${formatBytes(sizeBytes)} · ${vectorLayers ? 'vector' : 'raster'} · zoom ${minZoom}–${maxZoom}`,
    `${degrees(south, 'SN')} to ${degrees(north, 'SN')}, ${degrees(west, 'WE')} to ${degrees(east, 'WE')}`,
    attribution,
  ]
    .filter(Boolean)
    .join('\n');
}

export function BasemapCard({
  projectId,
  basemaps,
}: {
  projectId: string;
  basemaps: Basemap[];
}): ReactElement {
  const { onlineTiles } = useSettings();
  const show = useAction((db, id: string | null) => showBasemap(db, projectId, id)).mutate;
  const remove = useAction((db, basemap: Basemap) => deleteBasemap(db, files, basemap)).mutate;
  const { sqlBytes, anyBytes } = files.limits;

  return (
    <Card title="Basemap">
      {basemaps.map((basemap) => (
        <View key={basemap.id} style={layout.centredRow}>
          <View style={layout.fill}>
            <RadioRow
              label={basemap.name}
              hint={describe(basemap)}
              selected={basemap.shown}
              onPress={() => show(basemap.id)}
            />
          </View>
          <IconButton
            icon="trash"
            tone="muted"
            label={`Delete ${basemap.name}`}
            onPress={async () =>
              (await confirmDelete(basemap.name, 'The file that you imported it from is not touched.')) &&
              remove(basemap)
            }
          />
        </View>
      ))}
      {basemaps.length > 0 && (
        <RadioRow
          label={onlineTiles ? 'Online map' : 'Plain grid'}
          hint={onlineTiles ? 'Needs a signal' : undefined}
          selected={!basemaps.some(({ shown }) => shown)}
          onPress={() => show(null)}
        />
      )}
      <Hint>{`For a map with no signal, import MBTiles (up to ${formatBytes(sqlBytes)}) or PMTiles (up to ${formatBytes(anyBytes)}).`}</Hint>
    </Card>
  );
}
