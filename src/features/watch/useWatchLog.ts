import { useStoreQuery } from '../../data/useStoreQuery';
import { gapsIn } from '../../domain/flight';
import type { Observation } from '../../domain/observation';
import type { Tally } from '../../domain/tally';
import type { Weather } from '../../domain/weather';
import { loadFlights, type DraftedFlight } from '../../store/flights';
import { loadObservations } from '../../store/observations';
import { flightDrafts, flights, observations, tallies, weather } from '../../store/schema';
import { loadTallies, loadWeather } from '../../store/watchNotes';

export interface WatchLog {
  flights: DraftedFlight[];
  tallies: Tally[];
  weather: Weather[];
  points: Observation[];
}

/** The next thing to do for an unfinished flight. */
export function needOf(flight: DraftedFlight): string | undefined {
  if (flight.endedAt === null) return 'interrupted';
  const [gap] = gapsIn(flight);
  return flight.draft ? 'not saved' : gap && `add ${gap}`;
}

/** All that a watch has recorded, once it has been read. */
export function useWatchLog(id: string): WatchLog | undefined {
  const options = { gcTime: 0 };
  const log = {
    flights: useStoreQuery(['flights', id], [flights, flightDrafts], (db) => loadFlights(db, id), options)
      .data,
    tallies: useStoreQuery(['tallies', id], [tallies], (db) => loadTallies(db, id), options).data,
    weather: useStoreQuery(['weather', id], [weather], (db) => loadWeather(db, id), options).data,
    points: useStoreQuery(['observations', id], [observations], (db) => loadObservations(db, id), options)
      .data,
  };
  return Object.values(log).every(Boolean) ? (log as WatchLog) : undefined;
}
