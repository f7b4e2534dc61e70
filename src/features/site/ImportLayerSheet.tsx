import { useMemo, useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { countOf } from '../../domain/numbers';
import type { PickedFile } from '../../domain/platform';
import type { Project } from '../../domain/project';
import { isArea } from '../../domain/shapes';
import { LAYER_KINDS, MAX_TURBINES, type Site } from '../../domain/site';
import { stemOf } from '../../formats/fileName';
import { newId, now } from '../../platform/device';
import { addLayer, importTurbines } from '../../store/site';
import type { LayerPlan } from '../../transfer/layerPlan';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { showToast } from '../../ui/overlays';
import { SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { KIND_NAMES } from './kindNames';
import { LayerPreview } from './LayerPreview';
import { useLayerPlan } from './useLayerPlan';

type Kind = keyof typeof KIND_NAMES;

/** The likeliest first. */
function kindsFor({ turbines, features }: LayerPlan): Kind[] {
  const others = features.some(({ shape }) => isArea(shape))
    ? LAYER_KINDS
    : (['route', 'boundary', 'other'] as const);
  if (turbines.length === 0) return [...others];
  return turbines.length > MAX_TURBINES ? ['other', 'route', 'boundary'] : ['turbines', ...others];
}

interface Props {
  file: PickedFile;
  project: Project;
  site: Site;
  onClose: () => void;
}

export function ImportLayerSheet({ file, project, site: opened, onClose }: Props): ReactElement {
  const [site] = useState(opened);
  const layer = useLayerPlan(file, project.id, site);
  const { plan, entries, reading } = layer;
  const [chosenKind, setKind] = useState<Kind>();
  const [replace, setReplace] = useState(false);
  const [useSize, setUseSize] = useState(project.hubHeightM === null && project.rotorDiameterM === null);
  const kinds = plan ? kindsFor(plan) : [];
  const kind = kinds.find((each) => each === chosenKind) ?? kinds[0];
  const name = stemOf(entries.length > 1 ? (reading.entry ?? entries[0] ?? '') : file.name);

  const preview = useMemo(() => {
    if (!plan || !kind) return null;
    const own = () => ({ id: newId(), projectId: project.id });
    const turbines = kind === 'turbines' ? plan.turbines.map((turbine) => ({ ...turbine, ...own() })) : [];
    const layers = kind === 'turbines' ? [] : [{ ...own(), name, kind, features: plan.features }];
    const kept = replace && kind === 'turbines' ? [] : site.turbines;
    return {
      added: { turbines, layers, vantagePoints: [] },
      whole: { ...site, turbines: [...turbines, ...kept], layers: [...site.layers, ...layers] },
    };
  }, [plan, kind, name, replace, site, project.id]);

  const store = useAction(async (db, { turbines, layers: [added] }: Site) => {
    if (added) await addLayer(db, added);
    else
      await importTurbines(
        db,
        { projectId: project.id, turbines, replace, size: useSize ? (plan?.commonSize ?? null) : null },
        now().at,
      );
    showToast(`${added ? name : countOf(turbines.length, 'turbine')} imported`);
    // A zip may hold more that is wanted.
    if (entries.length === 1) onClose();
  });
  const done = store.isSuccess && store.variables === preview?.added;
  const leftOut = plan?.features.filter(({ shape }) => !shape.type.endsWith('Point')).length ?? 0;

  return (
    <Sheet
      title={file.name}
      onClose={onClose}
      footer={
        preview && (
          <Button
            large
            label="Import"
            disabled={layer.busy || store.isPending || done}
            onPress={() => store.mutate(preview.added)}
            style={layout.fill}
          />
        )
      }
    >
      <LayerPreview project={project} layer={layer} preview={preview}>
        {plan && (
          <Choices
            label="What is this layer?"
            options={kinds}
            nameOf={(each) => KIND_NAMES[each]}
            value={kind}
            onChange={setKind}
          />
        )}
        {plan && (
          <Hint>
            {kind === 'turbines'
              ? countOf(plan.turbines.length, 'turbine')
              : countOf(plan.features.length, 'feature')}
            {kind === 'turbines' &&
              leftOut > 0 &&
              `. Import the file again for its ${countOf(leftOut, 'other shape')}.`}
          </Hint>
        )}
        {kind === 'turbines' && plan?.commonSize && (
          <SwitchRow
            label="Use its turbine size"
            detail={`Hub ${plan.commonSize.hubHeightM} m and rotor ${plan.commonSize.rotorDiameterM} m, for the project`}
            value={useSize}
            onChange={setUseSize}
          />
        )}
        {kind === 'turbines' && site.turbines.length > 0 && (
          <SwitchRow
            label="Replace the layout"
            detail={`Removes the ${countOf(site.turbines.length, 'turbine')} here now`}
            value={replace}
            onChange={setReplace}
          />
        )}
      </LayerPreview>
    </Sheet>
  );
}
