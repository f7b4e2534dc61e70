import { groupBy } from '../../domain/collections';
import { gapsIn } from '../../domain/flight';
import { countOf } from '../../domain/numbers';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { periodHolding } from '../../domain/survey';
import { viewshedOf } from '../../domain/vantagePoint';
import { clipperFor } from '../clip';
import type { Ledger, View } from '../ledger';
import { wasTiming, watchedSinceOf } from '../targets';
import { inSurvey, nameFlight, type Finding, type Subject } from './subject';

export function* faultyFlights(subjects: readonly Subject[], { evidence }: Ledger): Generator<Finding> {
  // Its draft is a check already, and may hold all that it lacks.
  const drafted = new Set(evidence.unsaved?.map(({ id }) => id));
  for (const { survey, flights } of subjects) {
    for (const flight of flights) {
      const { id, startedAt, endedAt } = flight;
      if (endedAt === null) {
        yield inSurvey('no-end', survey, id, nameFlight(flight));
        continue;
      }
      if (!drafted.has(id))
        for (const gap of gapsIn(flight)) yield inSurvey(`no-${gap}`, survey, id, nameFlight(flight));
      if (!periodHolding(survey.periods, startedAt, endedAt))
        yield inSurvey('outside-watch', survey, id, nameFlight(flight));
    }
  }
}

/** A bird is often followed beyond the viewshed, so only a line that is mostly outside is in doubt. */
const LEAST_IN_VIEW = 0.5;

export function* flightsOutOfView({ stints, area }: Ledger): Generator<Finding> {
  // The ledger's shares are of the analysis area, which a flight may well miss.
  const clippers = new Map<View, View['shareOf']>();
  function wholeView(view: View): View['shareOf'] {
    const shareOf = clippers.get(view) ?? clipperFor(viewshedOf(view.point));
    clippers.set(view, shareOf);
    return shareOf;
  }

  for (const { survey, view, flights } of stints) {
    for (const { flight, areaShare } of flights) {
      if (!view || areaShare >= LEAST_IN_VIEW) continue;
      const share = area ? wholeView(view)(flight.line) : areaShare;
      if (share >= LEAST_IN_VIEW) continue;
      const percent = Math.round((1 - share) * 100);
      const detail = `${nameFlight(flight)} has ${percent}% of its line outside`;
      yield inSurvey('outside-viewshed', survey, flight.id, detail, `${flight.id}:${percent}`);
    }
  }
}

export function* speciesOffList({ stints }: Ledger, birds: Project['birds']): Generator<Finding> {
  const since = watchedSinceOf(birds);
  for (const [survey, own] of groupBy(stints, (stint) => stint.survey)) {
    const strays = own.flatMap(({ flights }) =>
      flights.filter(({ flight }) => !wasTiming(survey, flight.speciesId, since)),
    );
    for (const [id, [first, ...rest]] of groupBy(strays, ({ flight }) => flight.speciesId)) {
      if (!first) continue;
      const detail = `${speciesName(first.flight)}, ${countOf(rest.length + 1, 'flight')}`;
      yield { kind: 'off-list', key: `${survey.id}:${id}`, survey, detail, remedy: { in: 'birdInputs', id } };
    }
  }
}
