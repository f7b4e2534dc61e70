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
  layer: LayerReading;
  /** What would be imported, and the site as it would then be. */
  preview: { added: Site; whole: Site } | null;
  children?: ReactNode;
}

/** The file on the map, what is doubtful about it, and the choices that could put it right. */
export function LayerPreview({ project, layer, preview, children }: Props): ReactElement {
  const { entries, asks, plan, fault, busy, reading, change } = layer;
  const [choosingGrid, setChoosingGrid] = useState(false);
  const backdrop = useScene(project)?.backdrop;
  const drawn = useMemo(
    () =>
      preview && { ...drawSite(preview.whole, project.rotorDiameterM, null), focus: extentOf(preview.added) },
    [preview, project.rotorDiameterM],
  );
  const needsAnswer = asks.grid && reading.epsg === undefined;

  return (
    <>
      {entries.length > 1 && (
        <Choices
          label="Layer in this zip"
          options={entries}
          nameOf={stemOf}
          value={reading.entry ?? entries[0]}
          onChange={(entry) => change({ entry })}
        />
      )}
      {busy && !plan && <Notice kind="info" message="Reading the file…" />}
      {fault && !busy && <Notice kind={needsAnswer ? 'warning' : 'error'} message={fault} />}
      {plan?.warnings.map((message) => (
        <Notice key={message} message={message} />
      ))}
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
      {children}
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
          onPick={({ epsg }) => change({ epsg })}
          onClose={() => setChoosingGrid(false)}
        />
      )}
    </>
  );
}
