import { useMemo, useState, type ReactElement } from 'react';

import { useAction } from '../../data/useAction';
import { formatRoughly } from '../../domain/geo';
import { countOf } from '../../domain/numbers';
import type { PickedFile } from '../../domain/platform';
import type { Project } from '../../domain/project';
import type { Site } from '../../domain/site';
import { stemOf } from '../../formats/fileName';
import { newId, now } from '../../platform/device';
import { addLayer, importTurbines } from '../../store/site';
import { Button } from '../../ui/Button';
import { Choices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { choose, showToast } from '../../ui/overlays';
import { SwitchRow } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { KIND_NAMES, kindsFor, likeliestKind, type Kind } from './kinds';
import { LayerPreview } from './LayerPreview';
import { useLayerPlan } from './useLayerPlan';

interface Props {
  file: PickedFile;
  project: Project;
  site: Site;
  onClose: () => void;
}

export function ImportLayerSheet({ file, project, site, onClose }: Props): ReactElement {
  const layer = useLayerPlan(file, project.id, site);
  const { plan, entries, entry, parts, part } = layer;
  const key = `${entry}/${part}`;
  const name = part || stemOf(entries.length > 1 ? entry : file.name);
  const hasSeveral = entries.length > 1 || parts.length > 1;
  const [chosenKinds, setKinds] = useState<Record<string, Kind>>({});
  const [imported, setImported] = useState<string[]>([]);
  const [useSize, setUseSize] = useState(project.hubHeightM === null && project.rotorDiameterM === null);
  const kind = plan && (chosenKinds[key] ?? likeliestKind(plan, name));
  const done = imported.includes(key);

  const added = useMemo(() => {
    if (!plan || !kind) return null;
    const own = () => ({ id: newId(), projectId: project.id });
    const turbines = kind === 'turbines' ? plan.turbines.map((turbine) => ({ ...turbine, ...own() })) : [];
    const layers = kind === 'turbines' ? [] : [{ ...own(), name, kind, features: plan.features }];
    return { turbines, layers, vantagePoints: [] };
  }, [plan, kind, name, project.id]);

  const store = useAction(async (db, { turbines, layers: [first], replace }: Site & { replace: boolean }) => {
    if (first) {
      await addLayer(db, first);
      showToast(`${name} imported`);
    } else {
      const size = useSize ? (plan?.commonSize ?? null) : null;
      const count = await importTurbines(db, { projectId: project.id, turbines, replace, size }, now().at);
      const known = turbines.length - count;
      showToast(`${countOf(count, 'turbine')} imported${known > 0 ? `; ${known} already here` : ''}`);
    }
    setImported([...imported, key]);
    if (!hasSeveral) onClose();
  });

  async function take(what: Site): Promise<void> {
    const answer =
      kind === 'turbines' && site.turbines.length > 0
        ? await choose({
            title: `The project has ${countOf(site.turbines.length, 'turbine')} already`,
            choices: [
              { label: 'Replace the layout', value: 'replace' },
              { label: 'Add to it', value: 'add' },
            ],
          })
        : 'add';
    if (answer) store.mutate({ ...what, replace: answer === 'replace' });
  }

  const button =
    done && hasSeveral ? (
      <Button large kind="outline" label="Done" onPress={onClose} style={layout.fill} />
    ) : (
      added && (
        <Button
          large
          label="Import"
          disabled={layer.busy || store.isPending}
          onPress={() => take(added)}
          style={layout.fill}
        />
      )
    );

  return (
    <Sheet title={file.name} onClose={onClose} footer={button}>
      <LayerPreview project={project} site={site} layer={layer} added={added} done={done}>
        {plan && (
          <>
            <Hint>
              {`${kind === 'turbines' ? countOf(plan.turbines.length, 'turbine') : countOf(plan.features.length, 'feature')} around ${formatRoughly(plan.middle)}`}
            </Hint>
            <Choices
              label="What is this layer?"
              options={kindsFor(plan)}
              nameOf={(each) => KIND_NAMES[each]}
              value={kind}
              onChange={(each) => setKinds({ ...chosenKinds, [key]: each })}
            />
          </>
        )}
        {kind === 'turbines' && plan?.commonSize && (
          <SwitchRow
            label="Use its turbine size"
            detail={`Hub ${plan.commonSize.hubHeightM} m and rotor ${plan.commonSize.rotorDiameterM} m, for the project`}
            value={useSize}
            onChange={setUseSize}
          />
        )}
      </LayerPreview>
    </Sheet>
  );
}
