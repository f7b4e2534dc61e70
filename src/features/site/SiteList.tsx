import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { useAction } from '../../data/useAction';
import type { Basemap } from '../../domain/basemap';
import { gridOf, isInDegrees, WGS84 } from '../../domain/grids';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import type { Site, SiteLayer } from '../../domain/site';
import { describeViewshed } from '../../domain/vantagePoint';
import { now } from '../../platform/device';
import { changeProject } from '../../store/projects';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, ChipRow } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Hint } from '../../ui/Text';
import { AnalysisAreaSheet } from './AnalysisAreaSheet';
import { BasemapCard } from './BasemapCard';
import { GridSheet } from './GridSheet';
import { KIND_NAMES } from './kinds';
import { LayerSheet } from './LayerSheet';

const FIRST_TURBINES = 12;

function describeArea({ analysisArea: area }: Project, { layers, turbines }: Site): string {
  if (area && 'bufferM' in area)
    return `${area.bufferM} m around the turbines${turbines.length > 0 ? '' : ', once there are some'}`;
  return (
    layers.find(({ id }) => id === area?.layerId)?.name ??
    'None. A 500 m buffer around the turbines is usual.'
  );
}

interface Props {
  project: Project;
  site: Site;
  basemaps: Basemap[];
  onOpen: (landmarkId: string) => void;
}

export function SiteList({ project, site, basemaps, onOpen }: Props): ReactElement {
  const { turbines, vantagePoints, layers } = site;
  const [sheet, setSheet] = useState<'area' | 'grid' | SiteLayer | null>(null);
  const [allTurbines, setAllTurbines] = useState(false);
  const setGrid = useAction((db, gridEpsg: number | null) =>
    changeProject(db, project.id, { gridEpsg, updatedAt: now().at }),
  ).mutate;
  const grid = gridOf(project.gridEpsg) ?? WGS84;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.list}>
      <Card title={turbines.length > 0 ? countOf(turbines.length, 'turbine') : 'Turbines'}>
        {turbines.length === 0 && (
          <Hint>
            Import the layout as KML, KMZ, GeoJSON, GPX, CSV or a zipped shapefile, or long-press the map to
            place one.
          </Hint>
        )}
        <ChipRow>
          {turbines.slice(0, allTurbines ? undefined : FIRST_TURBINES).map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => onOpen(id)} />
          ))}
          {!allTurbines && turbines.length > FIRST_TURBINES && (
            <Button kind="plain" label="Show all" onPress={() => setAllTurbines(true)} />
          )}
        </ChipRow>
      </Card>
      {vantagePoints.length > 0 && (
        <Card title="Vantage points">
          {vantagePoints.map(({ id, name, viewshed }) => (
            <Row key={id} label={name} detail={describeViewshed(viewshed)} onPress={() => onOpen(id)} />
          ))}
        </Card>
      )}
      {layers.length > 0 && (
        <Card title="Layers">
          {layers.map((layer) => (
            <Row
              key={layer.id}
              label={layer.name}
              detail={`${KIND_NAMES[layer.kind]} · ${countOf(layer.features.length, 'feature')}`}
              onPress={() => setSheet(layer)}
            />
          ))}
        </Card>
      )}
      <BasemapCard projectId={project.id} basemaps={basemaps} landmarks={[...turbines, ...vantagePoints]} />
      <Card>
        {turbines.length + layers.length > 0 && (
          <Row label="Analysis area" detail={describeArea(project, site)} onPress={() => setSheet('area')} />
        )}
        <Row label="Positions shown in" detail={grid.name} onPress={() => setSheet('grid')} />
      </Card>
      {sheet && typeof sheet === 'object' && (
        <LayerSheet layer={sheet} project={project} onClose={() => setSheet(null)} />
      )}
      {sheet === 'area' && <AnalysisAreaSheet project={project} site={site} onClose={() => setSheet(null)} />}
      {sheet === 'grid' && (
        <GridSheet
          epsg={grid.epsg}
          offers={(each) => each === WGS84 || !isInDegrees(each)}
          onPick={(each) => setGrid(each === WGS84 ? null : each.epsg)}
          onClose={() => setSheet(null)}
        />
      )}
    </ScrollView>
  );
}
