import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOfFlight, toMapFlight } from '../../domain/flight';
import { zoneOfRecord } from '../../domain/observation';
import type { Project } from '../../domain/project';
import { formatSpan, stateOf, type Survey } from '../../domain/survey';
import { flightFeatures, pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';
import { now } from '../../platform/device';
import { Button, IconButton } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { confirm } from '../../ui/overlays';
import { goBack, Screen } from '../../ui/Screen';
import { space, useWide } from '../../ui/theme';
import { RecordSheets, useRecorder } from '../record';
import { useSurveySpecies } from '../species';
import { KeepAwake, surveyScreen, useLifecycle } from '../survey';
import { InterruptedSheet } from './InterruptedSheet';
import { useFlightTimer } from './useFlightTimer';
import { useWatchLog, type WatchLog } from './useWatchLog';
import { useWatchMap } from './useWatchMap';
import { WatchHeader } from './WatchHeader';
import { WatchList } from './WatchList';
import { WatchPanel } from './WatchPanel';
import { WatchSheets } from './WatchSheets';

interface Props {
  survey: Survey;
  project: Project;
  open?: string;
}

export const WatchScreen = surveyScreen('watch', function ReadWatch(props) {
  const log = useWatchLog(props.survey.id);
  return log ? <Watch {...props} log={log} /> : <Missing what="watch" loading />;
});

function Watch({ survey, project, log, open: asked }: Props & { log: WatchLog }): ReactElement {
  const wide = useWide();
  const { point, map } = useWatchMap(survey, project);
  const species = useSurveySpecies(project, survey.id);
  const recorder = useRecorder(survey.id, point);
  const timer = useFlightTimer(survey.id, log.flights);
  const { pause, carryOn, finish } = useLifecycle(survey);
  const [open, setOpen] = useState(asked);
  const state = stateOf(survey);
  const finished = state === 'finished';
  const parent = `/project/${project.id}` as const;

  const birds = {
    flights: useMemo(
      () => flightFeatures(log.flights.map((flight) => toMapFlight(flight, project))),
      [log.flights, project],
    ),
    points: useMemo(
      () => pointFeatures(log.points.map((record) => ({ ...record, zone: zoneOfRecord(record, project) }))),
      [log.points, project],
    ),
  };

  /** No flight runs on past the effort that it belongs to. */
  async function afterFlights(then: () => void): Promise<void> {
    if (
      timer.live.length > 0 &&
      !(await confirm({ title: 'A flight is still being timed', label: 'End it now' }))
    )
      return;
    for (const flight of timer.live) timer.end(flight);
    then();
  }

  function startFromSheet(): void {
    timer.start?.();
    setOpen(undefined);
  }

  const list = <WatchList log={log} project={project} onOpen={setOpen} />;
  const panel = (
    <WatchPanel
      survey={survey}
      project={project}
      log={log}
      timer={timer}
      recorder={recorder}
      onOpen={setOpen}
      onCarryOn={carryOn}
    />
  );

  return (
    <Screen
      layout="fill"
      back={parent}
      title={survey.name}
      subtitle={formatSpan(survey, now())}
      header={
        finished ? undefined : (
          <WatchHeader
            survey={survey}
            pointName={point?.name ?? ''}
            flightCount={log.flights.length}
            onList={() => setOpen('list')}
          />
        )
      }
      actions={
        finished ? (
          <Button kind="plain" label="Details" onPress={() => setOpen('details')} />
        ) : (
          <Button kind="outline" label="Finish" onPress={() => afterFlights(finish)} />
        )
      }
    >
      <View style={[layout.fill, wide && styles.wide]}>
        <View style={[layout.fill, styles.map]}>
          {map && (
            <FittedMap
              {...map}
              data={{ ...map.data, ...birds }}
              onPressFeature={setOpen}
              onLongPress={state === 'active' ? recorder.addPointAt : undefined}
            />
          )}
          {!finished && !timer.current && (
            <View style={styles.tools}>
              <IconButton raised icon="edit" label="Details" onPress={() => setOpen('details')} />
              {state === 'active' && (
                <IconButton raised icon="pause" label="Take a break" onPress={() => afterFlights(pause)} />
              )}
            </View>
          )}
        </View>
        <View style={wide ? layout.side : finished ? layout.main : layout.shrink}>
          {(wide || finished) && <View style={layout.fill}>{list}</View>}
          {panel}
        </View>
      </View>
      {timer.interrupted ? (
        <InterruptedSheet
          key={timer.interrupted.id}
          flight={timer.interrupted}
          name={nameOfFlight(timer.interrupted, log.flights)}
          survey={survey}
          timer={timer}
          onLeave={() => goBack(parent)}
        />
      ) : (
        open &&
        species &&
        map && (
          <WatchSheets
            key={open}
            {...{ open, survey, project, log, list, species, map, recorder }}
            onStartFlight={state === 'active' ? timer.start && startFromSheet : null}
            onClose={() => setOpen(undefined)}
          />
        )
      )}
      <RecordSheets recorder={recorder} project={project} />
      {state === 'active' && <KeepAwake />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wide: { flexDirection: 'row-reverse' },
  map: { overflow: 'hidden' },
  tools: { position: 'absolute', top: space.sm, right: space.md, gap: space.sm },
});
