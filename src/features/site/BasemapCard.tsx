import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../data/useAction';
import { useSettings } from '../../data/useSettings';
import { describeBasemap, type Basemap } from '../../domain/basemap';
import { isWithin, type Position } from '../../domain/geo';
import { formatBytes } from '../../domain/numbers';
import { files } from '../../platform/files';
import { showBasemap } from '../../store/basemaps';
import { deleteBasemap } from '../../transfer/basemaps';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { confirmDelete } from '../../ui/overlays';
import { RadioRow } from '../../ui/RadioRow';
import { Hint } from '../../ui/Text';

interface Props {
  projectId: string;
  basemaps: Basemap[];
  landmarks: Position[];
}

export function BasemapCard({ projectId, basemaps, landmarks }: Props): ReactElement {
  const { onlineTiles } = useSettings();
  const show = useAction((db, id: string | null) => showBasemap(db, projectId, id)).mutate;
  const remove = useAction((db, basemap: Basemap) => deleteBasemap(db, files, basemap)).mutate;
  const { sqlBytes, anyBytes } = files.limits;
  const inUse = basemaps.find(({ shown }) => shown);
  const uncovered = inUse ? landmarks.filter((each) => !isWithin(each, inUse.bounds)).length : 0;

  return (
    <Card title="Basemap">
      {uncovered > 0 && (
        <Notice
          message={`This basemap does not cover ${uncovered < landmarks.length ? 'all of ' : ''}the site.`}
        />
      )}
      {basemaps.map((basemap) => (
        <View key={basemap.id} style={layout.centredRow}>
          <View style={layout.fill}>
            <RadioRow
              label={basemap.name}
              hint={describeBasemap(basemap)}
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
          selected={!inUse}
          onPress={() => show(null)}
        />
      )}
      <Hint>{`For a map with no signal, import MBTiles (up to ${formatBytes(sqlBytes)}) or PMTiles (up to ${formatBytes(anyBytes)}).`}</Hint>
    </Card>
  );
}
