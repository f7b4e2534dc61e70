import { useState, type ReactElement, type ReactNode } from 'react';

import { nameOfFlight, newFlight } from '../../domain/flight';
import type { Project } from '../../domain/project';
import { startOf, stateOf, type Survey } from '../../domain/survey';
import { nextWeather, whenWeatherWasDue } from '../../domain/weather';
import { newId, now } from '../../platform/device';
import { Sheet } from '../../ui/Sheet';
import { PointSheet, type Recorder } from '../record';
import type { SurveySpecies } from '../species';
import { DetailsSheet, TimesSheet } from '../survey';
import { FlightSheet } from './FlightSheet';
import { DoneFooter, type Interruptible } from './footers';
import { TallySheet } from './TallySheet';
import type { WatchLog } from './useWatchLog';
import type { WatchMap } from './useWatchMap';
import { WeatherSheet } from './WeatherSheet';

interface Props extends Interruptible {
  /** A record's id, or the name of a sheet. */
  open: string;
  survey: Survey;
  project: Project;
  log: WatchLog;
  list: ReactNode;
  species: SurveySpecies;
  map: WatchMap;
  recorder: Recorder;
  onClose: () => void;
}

/** Whichever sheet is open. Give it `open` as its key. */
export function WatchSheets({ open, log, list, recorder, ...shared }: Props): ReactElement | null {
  const { survey, project, species, onClose } = shared;
  const [fresh] = useState(() => ({
    id: newId(),
    moment: stateOf(survey) === 'active' ? now() : whenWeatherWasDue(survey.periods, log.weather),
  }));
  const flight = log.flights.find(({ id, endedAt }) => id === open && endedAt !== null);
  const note = log.weather.find(({ id }) => id === open);

  if (flight) return <FlightSheet {...shared} flight={flight} title={nameOfFlight(flight, log.flights)} />;
  if (note) return <WeatherSheet {...shared} notes={log.weather} note={note} />;
  switch (open) {
    case 'list':
      return (
        <Sheet title="This watch" scroll={false} onClose={onClose} footer={<DoneFooter {...shared} />}>
          {list}
        </Sheet>
      );
    case 'details':
      return <DetailsSheet {...shared} />;
    case 'times':
      return <TimesSheet survey={survey} onClose={onClose} />;
    case 'paper':
      return (
        <FlightSheet
          {...shared}
          flight={{ ...newFlight(fresh.id, survey.id, startOf(log.flights.at(-1) ?? survey)), draft: null }}
          title="New flight"
        />
      );
    case 'tally':
      return <TallySheet {...shared} tallies={log.tallies} offered={species.chips} />;
    case 'weather':
      return (
        <WeatherSheet
          {...shared}
          notes={log.weather}
          note={nextWeather(fresh.id, survey.id, fresh.moment, log.weather.at(-1))}
        />
      );
    default:
      return <PointSheet observationId={open} project={project} recorder={recorder} onClose={onClose} />;
  }
}
