import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import type { Draft } from '../../domain/draft';
import type { Position } from '../../domain/geo';
import { formatSource, observerOf, placeByHand } from '../../domain/place';
import type { Project } from '../../domain/project';
import { isBlank } from '../../domain/recordForm';
import type { SpeciesRef } from '../../domain/species/ref';
import type { SpeciesFinder } from '../../domain/species/search';
import { formatClock } from '../../domain/time';
import { numberText } from '../../domain/typedNumber';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Hint } from '../../ui/Text';
import { PlaceSheet } from '../place';
import { DetailFields } from './DetailFields';
import { FlightFields } from './FlightFields';
import { PlaceNotice } from './PlaceNotice';
import { SpeciesFields } from './SpeciesFields';
import type { Recorder } from './useRecorder';
import { useRecordForm } from './useRecordForm';

interface Props {
  draft: Draft;
  recorder: Recorder;
  project: Project;
  finder: SpeciesFinder;
  chips: SpeciesRef[];
}

export function RecordSheet({ draft: opened, recorder, project, finder, chips }: Props): ReactElement {
  const [draft] = useState(opened);
  const { save, park, discard, askToLeave, ...part } = useRecordForm(draft, recorder, finder.resolve);
  const [placing, setPlacing] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const { values } = part;

  function saveOrShowFault(): void {
    const faults = Object.keys(save());
    if (faults.length === 0) return;
    if (faults.every((name) => name === 'heightM' || name === 'distanceM')) scroll.current?.scrollToEnd();
    else scroll.current?.scrollTo({ y: 0 });
  }

  // A doubtful fix is no base for a bearing or a distance.
  const observer = values.fixWarning ? null : observerOf(values.place);

  function placeBird(bird: Position): void {
    const { place, distanceM } = placeByHand(bird, observer);
    part.change({ place, fixWarning: null, distanceM: observer ? numberText(distanceM) : values.distanceM });
  }

  const nothingToLose = draft.editing ? values === draft.values : isBlank(values);
  const time = formatClock({ at: draft.observedAt, offsetMin: draft.offsetMin }, { seconds: true });

  return (
    <Sheet
      title={draft.editing ? 'Edit record' : 'New record'}
      scrollRef={scroll}
      // A stray touch beside the sheet must not throw a sighting away.
      onClose={draft.editing && nothingToLose ? discard : askToLeave}
      header={
        <>
          <Hint
            style={layout.fill}
          >{`${time} · ${values.place ? formatSource(values.place) : 'no position'}`}</Hint>
          <Button kind="plain" label="Place bird" onPress={() => setPlacing(true)} />
          <Button kind="plain" label="Cancel" onPress={nothingToLose ? discard : askToLeave} />
        </>
      }
      footer={
        <>
          {!draft.editing && <Button large kind="outline" label="Later" onPress={park} style={layout.fill} />}
          <Button large label="Save" onPress={saveOrShowFault} style={layout.main} />
        </>
      }
    >
      <PlaceNotice {...part} observedAt={draft.observedAt} />
      <SpeciesFields {...part} finder={finder} chips={chips} />
      <FlightFields
        {...part}
        project={project}
        keptBand={draft.values.band}
        onMore={() => scroll.current?.scrollToEnd()}
      />
      <DetailFields {...part} bands={project.bands} />
      {placing && (
        <PlaceSheet
          title="Where was the bird?"
          project={project}
          position={values.place}
          observer={observer}
          onPlace={placeBird}
          onClose={() => setPlacing(false)}
        />
      )}
    </Sheet>
  );
}
