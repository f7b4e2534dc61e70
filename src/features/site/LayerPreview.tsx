import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useScene } from '../../data/useSite';
import { gridOf } from '../../domain/grids';
import type { Project } from '../../domain/project';
import { extentOf, type Site } from '../../domain/site';
import { stemOf } from '../../formats/fileName';
import { FittedMap } from '../../map/FittedMap';
import { drawSite } from '../../map/siteFeatures';
import { Choices, EncodingChoices } from '../../ui/Choices';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Row, SwitchRow } from '../../ui/Row';
import { GridSheet } from './GridSheet';
import type { LayerReading } from './useLayerPlan';

interface Props {
  project: Project;
  site: Site;
  layer: LayerReading;
  /** What would be imported. */
  added: Site | null;
  /** It is part of the site now. */
  done?: boolean;
  children?: ReactNode;
}

/** The file on the map, what is doubtful about it, and the choices that could put it right. */
export function LayerPreview({ project, site, layer, added, done, children }: Props): ReactElement {
  const { entries, parts, plan, fault, busy, percent, reading, change } = layer;
  const asks = done ? {} : layer.asks;
  const [choosingGrid, setChoosingGrid] = useState(false);
  const backdrop = useScene(project)?.backdrop;
  const drawn = useMemo(() => {
    if (!added) return null;
    const whole = done
      ? site
      : {
          ...site,
          turbines: [...added.turbines, ...site.turbines],
          layers: [...site.layers, ...added.layers],
        };
    return { ...drawSite(whole, project.rotorDiameterM, null), focus: extentOf(added) };
  }, [site, added, done, project.rotorDiameterM]);
  const needsAnswer = asks.grid && reading.epsg === undefined;

  return (
    <>
      {entries.length > 1 && (
        <Choices
          label="Layer in this zip"
          options={entries}
          nameOf={stemOf}
          value={reading.entry ?? layer.entry}
          onChange={(entry) => change({ entry })}
        />
      )}
      {parts.length > 1 && (
        <Choices
          label="Part of this file"
          options={parts}
          value={reading.part ?? layer.part}
          onChange={(part) => change({ part })}
        />
      )}
      {busy && (!plan || percent > 0) && <Notice kind="info" message={`Reading the file… ${percent}%`} />}
      {fault && !busy && <Notice kind={needsAnswer ? 'warning' : 'error'} message={fault} />}
      {!done && plan?.warnings.map((message) => <Notice key={message} message={message} />)}
      {asks.grid && (
        <Row
          label="Grid"
          detail={gridOf(reading.epsg)?.name ?? 'Not chosen'}
          onPress={() => setChoosingGrid(true)}
        />
      )}
      {drawn && backdrop && (
        <View style={[layout.inset, { height: 200 }]}>
          <FittedMap scene={{ ...drawn, backdrop }} focus={drawn.focus} />
        </View>
      )}
      {done ? (
        <Notice kind="info" message="This one is on the site now. Choose another above, or finish." />
      ) : (
        children
      )}
      {asks.swap && (
        <SwitchRow
          label="Swap coordinates"
          detail="For a file that gives north before east"
          value={!!reading.swap}
          onChange={(swap) => change({ swap })}
        />
      )}
      {asks.encoding && (
        <EncodingChoices value={reading.encoding ?? 'UTF-8'} onChange={(encoding) => change({ encoding })} />
      )}
      {choosingGrid && (
        <GridSheet
          epsg={reading.epsg}
          likely={layer.likelyGrids}
          onPick={({ epsg }) => change({ epsg })}
          onClose={() => setChoosingGrid(false)}
        />
      )}
    </>
  );
}
