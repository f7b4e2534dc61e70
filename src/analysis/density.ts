import { groupBy } from '../domain/collections';
import type { SurveySeason, SurveyYear } from './calendar';
import { addToBand, type BandAmount } from './heights';
import type { Ledger, Stint, View } from './ledger';
import { wasTiming, type WatchedSince } from './targets';

/** Bird-seconds in flight, clipped to the view. */
export interface Flying {
  total: number;
  /** These sum to less where a flight was given no height. */
  bands: BandAmount[];
}

/** What one vantage point's watches found of a species. */
interface ViewSample {
  view: View;
  watchCount: number;
  seconds: number;
  /** One for each watch that had the species. */
  sightings: Flying[];
}

/** What the watches of a month or season found of a species. */
export interface Sample extends Flying {
  views: ViewSample[];
  km2Seconds: number;
  perKm2: number;
}

interface SeasonSample extends SurveySeason {
  /** Null is not surveyed. */
  sample: Sample | null;
  byMonth: (Sample | null)[];
}

/** All that the watches say of a species, before any turbine or bird input. */
export interface Exposure {
  flightCount: number;
  linelessCount: number;
  /** Flights of watches that were not timing it. They are left out. */
  offListCount: number;
  /** Watched vantage points that see none of the analysis area. They are left out. */
  blindCount: number;
  years: { name: string; seasons: SeasonSample[] }[];
}

function addFlying(into: Flying, { total, bands }: Flying): Flying {
  into.total += total;
  for (const { minM, maxM, amount } of bands) addToBand(into.bands, minM, maxM, amount);
  return into;
}

const nothing = (): Flying => ({ total: 0, bands: [] });

/** Pooling weights each vantage point by its time × area. */
function sampleOf(stints: readonly Stint[], seen: ReadonlyMap<Stint, Flying>): Sample | null {
  const sample: Sample = { ...nothing(), views: [], km2Seconds: 0, perKm2: 0 };
  for (const [view, here] of groupBy(stints, (stint) => stint.view)) {
    if (!view) continue;
    // A watch that ran past midnight is still one watch.
    const watches = new Map<unknown, Flying | undefined>();
    let seconds = 0;
    for (const stint of here) {
      const [flying, earlier] = [seen.get(stint), watches.get(stint.survey)];
      watches.set(
        stint.survey,
        flying && earlier ? addFlying(addFlying(nothing(), earlier), flying) : (flying ?? earlier),
      );
      if (flying) addFlying(sample, flying);
      seconds += stint.seconds;
    }
    sample.km2Seconds += seconds * view.km2;
    sample.views.push({
      view,
      seconds,
      watchCount: watches.size,
      sightings: [...watches.values()].filter((flying) => !!flying),
    });
  }
  return sample.km2Seconds > 0 ? { ...sample, perKm2: sample.total / sample.km2Seconds } : null;
}

/** By species id, for each species with a timed flight. */
export function exposuresOf(
  { stints }: Ledger,
  years: readonly SurveyYear[],
  since: WatchedSince,
): Map<string, Exposure> {
  // A vantage point that sees none of the analysis area says nothing of it.
  const watches = stints.filter(({ view }) => view?.km2);
  const blindCount = new Set(stints.flatMap(({ view }) => (view?.km2 === 0 ? view : []))).size;
  const found = new Map<string, Omit<Exposure, 'years' | 'blindCount'> & { seen: Map<Stint, Flying> }>();
  for (const stint of stints) {
    for (const { flight, timeShare, areaShare } of stint.flights) {
      let species = found.get(flight.speciesId);
      if (!species)
        found.set(
          flight.speciesId,
          (species = { flightCount: 0, linelessCount: 0, offListCount: 0, seen: new Map() }),
        );
      species.flightCount++;
      if (!wasTiming(stint.survey, flight.speciesId, since)) species.offListCount++;
      else if (flight.behaviour !== 'perched' && areaShare > 0) {
        if (flight.line.length < 2) species.linelessCount++;
        let flying = species.seen.get(stint);
        if (!flying) species.seen.set(stint, (flying = nothing()));
        for (const { band, seconds } of flight.bandTimes) {
          const birdSeconds = flight.count * seconds * timeShare * areaShare;
          flying.total += birdSeconds;
          if (band && seconds > 0) addToBand(flying.bands, band.minM, band.maxM, birdSeconds);
        }
      }
    }
  }

  const byMonth = groupBy(watches, ({ month }) => month);
  return new Map(
    [...found].map(([id, { seen, ...counts }]) => {
      function sampleSeason(season: SurveySeason): SeasonSample {
        const months = season.months.map(
          (month) => byMonth.get(month)?.filter(({ survey }) => wasTiming(survey, id, since)) ?? [],
        );
        return {
          ...season,
          sample: sampleOf(months.flat(), seen),
          byMonth: months.map((some) => sampleOf(some, seen)),
        };
      }
      return [
        id,
        {
          ...counts,
          blindCount,
          years: years.map(({ name, seasons }) => ({ name, seasons: seasons.map(sampleSeason) })),
        },
      ];
    }),
  );
}
