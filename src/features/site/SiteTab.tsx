import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { chooseFile } from '../../data/chooseFile';
import { useBasemaps, useScene, useSite } from '../../data/useSite';
import { useTask } from '../../data/useTask';
import { wrapPosition, type Position } from '../../domain/geo';
import type { PickedFile } from '../../domain/platform';
import type { Project } from '../../domain/project';
import { positionsOf } from '../../domain/shapes';
import { viewshedOf } from '../../domain/vantagePoint';
import { FittedMap } from '../../map/FittedMap';
import { cornersOf, outlineFeatures } from '../../map/siteFeatures';
import { newId } from '../../platform/device';
import { files } from '../../platform/files';
import { importBasemap, isBasemap } from '../../transfer/basemaps';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { choose, showToast } from '../../ui/overlays';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { TaskNotice } from '../../ui/TaskNotice';
import { useWide } from '../../ui/theme';
import { ImportLayerSheet } from './ImportLayerSheet';
import { SiteList } from './SiteList';
import { TurbineSheet } from './TurbineSheet';
import { VantagePointSheet } from './VantagePointSheet';

const SHEETS = { turbine: TurbineSheet, vantagePoint: VantagePointSheet };

interface Props {
  project: Project;
  frame: ScreenProps;
  /** The vantage point to show at once. */
  pointId?: string;
}

export function SiteTab({ project, frame, pointId }: Props): ReactElement {
  const wide = useWide();
  const site = useSite(project.id);
  const basemaps = useBasemaps(project.id);
  const scene = useScene(project);
  const copying = useTask();
  const [layerFile, setLayerFile] = useState<PickedFile | null>(null);
  const [open, setOpen] = useState<{ kind: keyof typeof SHEETS; id: string; at?: Position } | null>(
    pointId ? { kind: 'vantagePoint', id: pointId } : null,
  );
  const basemap = basemaps?.find(({ shown }) => shown);

  const view = useMemo(() => {
    const points = site?.vantagePoints ?? [];
    const extent = [...(scene?.extent ?? []), ...points.flatMap((point) => positionsOf(viewshedOf(point)))];
    const onCoverage = extent.length === 0 && basemap;
    return {
      data: { outlines: outlineFeatures(points, basemap?.bounds) },
      focus: onCoverage ? cornersOf(basemap.bounds) : extent,
      minZoom: onCoverage ? basemap.minZoom : 0,
    };
  }, [site, scene, basemap]);

  function take(file: PickedFile): void {
    if (!isBasemap(file)) return setLayerFile(file);
    copying.run('Not imported.', async (db, progress) => {
      const { name } = await importBasemap(db, files, {
        ...progress,
        id: newId(),
        projectId: project.id,
        file,
      });
      showToast(`${name} imported`);
    });
  }

  async function add(at?: Position): Promise<void> {
    const kind = await choose({
      title: at ? 'What is here?' : 'Add by hand',
      choices: [
        { label: 'Vantage point', value: 'vantagePoint' },
        { label: 'Turbine', value: 'turbine' },
      ],
    });
    if (kind) setOpen({ kind, id: newId(), at: at && wrapPosition(at) });
  }

  function show(id: string): void {
    if (site?.turbines.some((each) => each.id === id)) setOpen({ id, kind: 'turbine' });
    if (site?.vantagePoints.some((each) => each.id === id)) setOpen({ id, kind: 'vantagePoint' });
  }

  const LandmarkSheet = open && SHEETS[open.kind];

  return (
    <Screen
      {...frame}
      footer={
        copying.percent === null ? (
          <>
            <Button large kind="outline" icon="plus" label="Add" onPress={() => add()} style={layout.fill} />
            <Button large label="Import" onPress={() => chooseFile(take)} style={layout.main} />
          </>
        ) : (
          <TaskNotice doing="Copying" task={copying} />
        )
      }
    >
      <View style={[layout.fill, wide && { flexDirection: 'row-reverse' }]}>
        <View style={layout.fill}>
          {scene && basemaps && <FittedMap scene={scene} {...view} onPressFeature={show} onLongPress={add} />}
        </View>
        <View style={wide ? layout.side : layout.fill}>
          {site && basemaps && <SiteList project={project} site={site} basemaps={basemaps} onOpen={show} />}
        </View>
      </View>
      {site && layerFile && (
        <ImportLayerSheet file={layerFile} project={project} site={site} onClose={() => setLayerFile(null)} />
      )}
      {site && LandmarkSheet && (
        <LandmarkSheet
          id={open.id}
          at={open.at}
          project={project}
          site={site}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
