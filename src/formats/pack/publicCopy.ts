import type { Check, CheckKind } from '../../analysis/checks';
import type { SpeciesEstimates } from '../../analysis/estimate';
import type { Evidence } from '../../analysis/evidence';
import type { Results } from '../../analysis/results';
import { groupBy } from '../../domain/collections';
import { durationS } from '../../domain/flight';
import { roundTo } from '../../domain/numbers';
import type { Site } from '../../domain/site';
import { fromColumns, type SpeciesColumns } from '../../domain/species/ref';
import type { Sensitivity } from '../../domain/species/sensitive';
import { POINT, type PointRow } from '../columns';
import { mapBatches } from '../dataTable';
import type { Counted } from '../fieldData';
import type { BareRecord, Edition } from './edition';

/** Only what is listed here is published, in an order that tells nothing. */
function bareRecords(
  { points, flights, tallies }: Evidence,
  counted: Counted,
  isWithheld: (record: SpeciesColumns) => boolean,
): Edition['withheld'] {
  const bird = (record: SpeciesColumns & { id: string; count: number }): BareRecord => ({
    species_scientific: record.scientificName,
    species_common: record.commonName,
    count: record.count,
    counted: Number(counted.ids.has(record.id) || counted.flights.has(record.id)),
  });
  const sorted = <Item>(items: Item[]): Item[] =>
    items
      .map((item) => JSON.stringify(item))
      .sort()
      .map((text) => JSON.parse(text) as Item);
  const byFlight = flights.filter(isWithheld).map((flight) => {
    const timeShare = counted.flights.get(flight.id)?.timeShare;
    const whole = {
      ...bird(flight),
      duration_s: durationS(flight),
      time_share: timeShare && roundTo(timeShare, 8),
    };
    const bands = flight.bandTimes.map(({ band, seconds }) => ({
      ...whole,
      band_min_m: band?.minM,
      band_max_m: band?.maxM,
      seconds,
    }));
    return bands.length > 0 ? bands : [whole];
  });
  return {
    points: sorted(
      points
        .filter(isWithheld)
        .map((point) => ({ ...bird(point), band_min_m: point.bandMinM, band_max_m: point.bandMaxM })),
    ),
    flights: sorted(byFlight).flatMap((rows, index) =>
      rows.map((row) => ({ ...row, flight_id: `withheld-${index + 1}` })),
    ),
    tallies: sorted(tallies.filter(isWithheld).map(bird)),
  };
}

/** A layer of no stated kind may well be one of nests, and so may the centre of a buffer. */
function publicGround(
  { area, project, evidence: { site } }: Results,
  { isHintedBy }: Sensitivity,
): { site: Site; area: Results['area'] } {
  const hidden = site.layers.filter(
    ({ kind, name, features }) =>
      kind === 'other' || isHintedBy(name) || features.some((each) => isHintedBy(each.name)),
  );
  const { analysisArea } = project;
  const areaIsHidden =
    analysisArea && 'layerId' in analysisArea && hidden.some(({ id }) => id === analysisArea.layerId);
  return {
    site: {
      ...site,
      layers: site.layers.map((layer) =>
        hidden.includes(layer) ? { ...layer, name: 'the chosen area', features: [] } : layer,
      ),
    },
    area: area && areaIsHidden ? { ...area, coordinates: [] } : area,
  };
}

/** These name no bird. */
const CHECKS_OF_EFFORT: CheckKind[] = ['two-places', 'length', 'track', 'visibility', 'weather', 'twin'];

/** A check keeps its words only if it is known to be of effort, or of a published record. */
function publicChecks(checks: readonly Check[], published: readonly { id: string }[]): Edition['checks'] {
  const ids = new Set(published.map(({ id }) => id));
  const isShown = ({ kind, remedy }: Check): boolean =>
    CHECKS_OF_EFFORT.includes(kind) || ('open' in remedy && ids.has(remedy.open));
  // The others come last, since their place among those that are shown would date them.
  return [...groupBy(checks, ({ title }) => title)].flatMap(([title, some]) => {
    const shown = some.filter(isShown);
    return some.map((_, index) => ({ title, message: shown[index]?.message ?? '' }));
  });
}

/** With no turbine or vantage point, the site's latitude is the mean of its records'. */
const withRoughLatitude = (species: SpeciesEstimates): SpeciesEstimates => ({
  ...species,
  estimates: species.estimates.map((estimate) =>
    typeof estimate === 'string' || estimate.scenario.latitudeDeg !== null
      ? estimate
      : { ...estimate, latitudeDeg: roundTo(estimate.latitudeDeg, 1) },
  ),
});

/**
 * Keeps every figure, and takes the sensitive records out of all that a writer can reach. Notes go too, whatever
 * their species: "mobbed by the male" beside a buzzard's position gives a nest away.
 */
export function publicCopyOf(edition: Edition & { checks: Check[] }, sensitivity: Sensitivity): Edition {
  const { results, data } = edition;
  const { covers, isHintedBy } = sensitivity;
  const isWithheld = (record: SpeciesColumns): boolean => covers(fromColumns(record));
  const shown = <Bird extends SpeciesColumns>(records: readonly Bird[]): Bird[] =>
    records.filter((record) => !isWithheld(record));
  const plain = (text: string): string => (isHintedBy(text) ? '' : text);

  const [points, flights] = [shown(results.evidence.points), shown(results.evidence.flights)];
  const [pointsOf, flightsOf] = [
    groupBy(points, ({ surveyId }) => surveyId),
    groupBy(flights, ({ surveyId }) => surveyId),
  ];
  // A survey's true count, less its rows, would show which surveys found the species.
  const surveys = results.evidence.surveys.map((survey) => ({
    ...survey,
    pointCount: pointsOf.get(survey.id)?.length ?? 0,
    flightCount: flightsOf.get(survey.id)?.length ?? 0,
  }));
  const { site, area } = publicGround(results, sensitivity);

  // A point lies on or near its track, which shows where the observer stopped or turned aside. If only that
  // survey's track went, the gap would point to it.
  const tracksWithheld = surveys.some(
    (survey, index) =>
      survey.kind === 'transect' && survey.pointCount !== results.evidence.surveys[index]?.pointCount,
  );

  const shownRows = (rows: readonly PointRow[]): PointRow[] =>
    rows
      .filter(
        (row) =>
          !covers({
            key: row[POINT.speciesKey],
            scientificName: row[POINT.scientificName],
            commonName: row[POINT.commonName],
          }),
      )
      .map((row) => {
        const copy = row.slice() as PointRow;
        copy[POINT.notes] = '';
        copy[POINT.ageSex] = plain(row[POINT.ageSex]);
        return copy;
      });

  return {
    ...edition,
    copy: 'public',
    results: {
      ...results,
      area,
      evidence: {
        ...results.evidence,
        site,
        surveys,
        points,
        flights,
        tallies: shown(results.evidence.tallies),
      },
      stints: results.stints.map((stint) => ({
        ...stint,
        points: shown(stint.points),
        flights: stint.flights.filter(({ flight }) => !isWithheld(flight)),
        tallies: shown(stint.tallies),
      })),
      collisions:
        site.turbines.length + site.vantagePoints.length > 0
          ? results.collisions
          : results.collisions.map(withRoughLatitude),
    },
    checks: publicChecks(edition.checks, [...points, ...flights]),
    data: {
      ...data,
      site,
      surveys,
      points: (survey) => mapBatches(() => data.points(survey), shownRows)(),
      track: tracksWithheld ? async () => [] : data.track,
      flights: mapBatches(data.flights, (batch) =>
        shown(batch).map((flight) => ({ ...flight, notes: '', ageSex: plain(flight.ageSex) })),
      ),
      tallies: mapBatches(data.tallies, shown),
    },
    sketches: tracksWithheld ? [] : edition.sketches,
    tracksWithheld,
    withholds: covers,
    withheld: bareRecords(results.evidence, data.counted, isWithheld),
  };
}
