import { useMemo, useState, type ReactElement } from 'react';

import type { PickedFile } from '../../domain/platform';
import type { Project } from '../../domain/project';
import { areaKm2, formatArea, isArea, unionOf, type Area } from '../../domain/shapes';
import type { Site } from '../../domain/site';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { LayerPreview } from './LayerPreview';
import { useLayerPlan } from './useLayerPlan';

const ALL = 'All polygons';
const MAX_NAMES = 30;

interface Props {
  file: PickedFile;
  project: Project;
  site: Site;
  onPick: (viewshed: Area) => void;
  onClose: () => void;
}

/** One file often holds the viewsheds of all the vantage points, each under its name. */
export function ImportViewshedSheet({ file, project, site, onPick, onClose }: Props): ReactElement {
  const layer = useLayerPlan(file, project.id, site);
  const [chosen, setChosen] = useState<string>();
  const polygons = useMemo(() => layer.plan?.features.filter(({ shape }) => isArea(shape)), [layer.plan]);
  const names = [...new Set(polygons?.map(({ name }) => name).filter(Boolean))];
  const mustChoose = names.length > 1 && names.length <= MAX_NAMES;
  const part = mustChoose ? chosen : ALL;

  const preview = useMemo(() => {
    const viewshed = unionOf(
      polygons?.filter(({ name }) => part === ALL || name === part).map(({ shape }) => shape) ?? [],
    );
    if (!viewshed || areaKm2(viewshed) === 0) return null;
    const layers = [
      {
        id: '',
        projectId: '',
        name: '',
        kind: 'boundary' as const,
        features: [{ name: '', shape: viewshed }],
      },
    ];
    return { viewshed, added: { turbines: [], vantagePoints: [], layers } };
  }, [polygons, part]);

  function pick(viewshed: Area): void {
    onPick(viewshed);
    onClose();
  }

  return (
    <Sheet
      title={file.name}
      onClose={onClose}
      footer={
        preview && (
          <Button
            large
            label="Import"
            disabled={layer.busy}
            onPress={() => pick(preview.viewshed)}
            style={layout.fill}
          />
        )
      }
    >
      <LayerPreview project={project} site={site} layer={layer} added={preview?.added ?? null}>
        {polygons?.length === 0 && (
          <Notice kind="error" message="A viewshed needs polygons, and this file has none." />
        )}
        {mustChoose && (
          <Choices
            label="Which is this point’s viewshed?"
            options={[...names, ALL]}
            value={chosen}
            onChange={setChosen}
          />
        )}
        {preview && (
          <Hint>{`${formatArea(areaKm2(preview.viewshed))} in view. The polygons must be the visible ground only.`}</Hint>
        )}
      </LayerPreview>
    </Sheet>
  );
}
