import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOfFlight, numberOfFlight } from '../../domain/flight';
import { zoneOfRecord } from '../../domain/observation';
import { formatSpan, startOf, stateOf } from '../../domain/survey';
import { formatClock } from '../../domain/time';
import { pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';
import { useFlightLines } from '../../map/useFlightLines';
import { now } from '../../platform/device';
import { Button, IconButton } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Missing } from '../../ui/Missing';
import { Screen } from '../../ui/Screen';
import { space, useWide } from '../../ui/theme';
import { RecordSheets, useRecorder } from '../record';
import { useSurveySpecies } from '../species';
import { KeepAwake, surveyScreen, useLifecycle, type SurveyProps } from '../survey';
import { InterruptedSheet } from './InterruptedSheet';
import { NameStrip } from './NameStrip';
import { useFlightTimer } from './useFlightTimer';
import { useWatchLog, type WatchLog } from './useWatchLog';
import { useWatchMap } from './useWatchMap';
import { WatchHeader } from './WatchHeader';
import { WatchList } from './WatchList';
import { WatchPanel } from './WatchPanel';
import { WatchSheets } from './WatchSheets';

export const WatchScreen = surveyScreen('watch', function ReadWatch(props) {
  const log = useWatchLog(props.survey.id);
  return log ? <Watch {...props} log={log} /> : <Missing what="watch" loading />;
});

function Watch({ survey, project, log, open: asked, draft }: SurveyProps & { log: WatchLog }): ReactElement {
  const wide = useWide();
  const { point, map } = useWatchMap(survey, project);
  const species = useSurveySpecies(project, survey.id);
  const recorder = useRecorder(survey.id, draft, point);
  const timer = useFlightTimer(survey.id, log.flights);
  const { pause, carryOn, finish } = useLifecycle(
    survey,
    timer.live.map((flight) => ({
      id: flight.id,
      name: `${nameOfFlight(flight, log.flights)} since ${formatClock(startOf(flight))}`,
    })),
  );
  const [open, setOpen] = useState(asked);
  const [putOff, setPutOff] = useState<string[]>([]);
  // The question waits for any open form, which it would otherwise throw away.
  const inDoubt = timer.interrupted.find(({ id }) =>
    open ? id === open : !recorder.open && !putOff.includes(id),
  );
  const state = stateOf(survey);
  const finished = state === 'finished';

  const birds = {
    flights: useFlightLines(log.flights, project),
    points: useMemo(
      () => pointFeatures(log.points.map((record) => ({ ...record, zone: zoneOfRecord(record, project) }))),
      [log.points, project],
    ),
  };

  function show(what: string): void {
    timer.settle();
    setOpen(what);
  }

  /** An interrupted flight that is put off stays in sight, among the unfinished. */
  function closeSheet(): void {
    if (inDoubt) setPutOff(timer.interrupted.map(({ id }) => id));
    setOpen(undefined);
  }

  function startFromSheet(): void {
    timer.start?.();
    setPutOff(timer.interrupted.map(({ id }) => id));
    setOpen(undefined);
  }
  const sheet = {
    survey,
    onClose: closeSheet,
    onStartFlight: state === 'active' ? timer.start && startFromSheet : null,
  };

  const list = <WatchList log={log} live={timer.live} project={project} onOpen={show} />;
  const panel = (
    <WatchPanel
      survey={survey}
      project={project}
      log={log}
      timer={timer}
      recorder={recorder}
      onOpen={show}
      onCarryOn={() => {
        // Undo must not set a flight running across the break.
        timer.settle();
        carryOn();
      }}
    />
  );

  return (
    <Screen
      layout="fill"
      back={`/project/${project.id}`}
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
          <Button kind="outline" label="Finish" onPress={finish} />
        )
      }
    >
      <View style={[layout.fill, wide && styles.wide]}>
        <View style={[layout.fill, styles.map]}>
          {map && (
            <FittedMap
              // It is fitted again to the smaller room beside the list.
              key={String(finished && !wide)}
              {...map}
              data={{ ...map.data, ...birds }}
              // Turbines can be pressed too, but have no sheet here.
              onPressFeature={(id) =>
                [...log.flights, ...log.points].some((each) => each.id === id) && show(id)
              }
              onLongPress={state === 'active' ? recorder.addPointAt : undefined}
            />
          )}
          {timer.current && species && (
            <NameStrip flight={timer.current} offered={species.chips} onName={timer.name} />
          )}
          {!finished && !timer.current && (
            <View style={styles.tools}>
              <IconButton raised icon="edit" label="Details" onPress={() => setOpen('details')} />
              {state === 'active' && <IconButton raised icon="pause" label="Take a break" onPress={pause} />}
            </View>
          )}
        </View>
        <View style={wide ? layout.side : finished ? layout.main : layout.shrink}>
          {(wide || finished) && <View style={layout.fill}>{list}</View>}
          {panel}
        </View>
      </View>
      {inDoubt && (
        <InterruptedSheet
          key={inDoubt.id}
          {...sheet}
          flight={inDoubt}
          number={numberOfFlight(inDoubt, log.flights)}
          timer={timer}
          onAnswer={() => {
            setPutOff(putOff.filter((id) => id !== inDoubt.id));
            setOpen(undefined);
          }}
        />
      )}
      {!inDoubt && open && species && map && (
        <WatchSheets key={open} {...sheet} {...{ open, project, log, list, species, map, recorder }} />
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
