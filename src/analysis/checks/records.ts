import { bandForHeight, formatRange } from '../../domain/bands';
import { byId, groupBy } from '../../domain/collections';
import { countOf } from '../../domain/numbers';
import type { SpeciesColumns } from '../../domain/species/ref';
import { formatClock } from '../../domain/time';
import type { Ledger } from '../ledger';
import { inSurvey, namePoint, type Finding } from './subject';

export function* conflicts({ evidence }: Ledger): Generator<Finding> {
  const surveys = byId(evidence.surveys);
  for (const { id, surveyId, title } of evidence.undecided ?? []) {
    const survey = surveys.get(surveyId);
    const detail = id === surveyId ? 'Its details' : title;
    yield { kind: 'conflict', key: id, survey, detail, remedy: { in: 'conflict', id } };
  }
}

const FORMS = { sighting: 'Sighting', correction: 'Changes to the point', flight: 'Changes to the flight' };

export function* drafts({ evidence }: Ledger): Generator<Finding> {
  const surveys = byId(evidence.surveys);
  for (const draft of evidence.unsaved ?? []) {
    const survey = surveys.get(draft.surveyId);
    if (!survey) continue;
    const finding = inSurvey('draft', survey, draft.id, `${FORMS[draft.form]} at ${formatClock(draft)}`);
    // A flight's own sheet holds its draft.
    yield draft.form === 'flight'
      ? finding
      : { ...finding, remedy: { in: survey.kind, id: survey.id, draft: draft.id } };
  }
}

export function* heightsOutOfBand({ stints }: Ledger): Generator<Finding> {
  for (const { survey, points } of stints) {
    for (const point of points) {
      if (point.heightM === null || point.bandMinM === null) continue;
      const { id, heightM } = point;
      const band = { minM: point.bandMinM, maxM: point.bandMaxM };
      if (bandForHeight([band], heightM)) continue;
      const detail = `${namePoint(point)} is at ${heightM} m, in the band ${formatRange(band)}`;
      yield inSurvey('height', survey, id, detail, `${id}:${heightM}:${band.minM}`);
    }
  }
}

const isTyped = (record: SpeciesColumns): boolean => record.speciesKey === null && !record.scientificName;

export function* typedNames({ stints }: Ledger): Generator<Finding> {
  for (const [survey, own] of groupBy(stints, (stint) => stint.survey)) {
    const typed = own.flatMap(({ points, flights, tallies }): SpeciesColumns[] => [
      ...points.filter(isTyped),
      ...flights.map(({ flight }) => flight).filter(isTyped),
      ...tallies.filter(isTyped),
    ]);
    for (const [id, records] of groupBy(typed, ({ speciesId }) => speciesId)) {
      const detail = `“${records[0]?.commonName}”, ${countOf(records.length, 'record')}`;
      yield {
        kind: 'typed-name',
        key: `${survey.id}:${id}`,
        survey,
        detail,
        remedy: { in: 'typedName', id },
      };
    }
  }
}
