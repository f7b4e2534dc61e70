import type { Table } from '../../analysis/present/table';
import { describeArea } from '../../analysis/present/working';
import { markedRotor } from '../../analysis/results';
import { formatRange } from '../../domain/bands';
import { formatPosition } from '../../domain/geo';
import { formatInGrid, gridOf, isInDegrees } from '../../domain/grids';
import { formatMonths, monthsOf } from '../../domain/seasons';
import { speciesName } from '../../domain/species/ref';
import { describeViewshed } from '../../domain/vantagePoint';
import { estimatesIn } from '../pack/edition';
import { listed, type Context } from './context';
import { markup, paragraphs, type Markup } from './markup';

function vantagePointTable({ results }: Context): Table {
  const { views, area, project } = results;
  const grids = [gridOf(project.gridEpsg) ?? []].flat().filter((grid) => !isInDegrees(grid));
  return {
    title: 'Vantage points',
    columns: ['Name', 'Latitude, longitude', ...grids.map(({ name }) => name), 'View', 'km² counted'],
    wordColumns: 3 + grids.length,
    rows: views.map(({ point, km2 }) => ({
      cells: [
        point.name,
        formatPosition(point),
        ...grids.map((grid) => formatInGrid(point, grid)),
        describeViewshed(point.viewshed),
        km2.toFixed(2),
      ],
    })),
    note: area ? `Only the ground in the analysis area is counted: ${describeArea(results)}.` : undefined,
  };
}

function targetSentence({ watches }: Context): string {
  const lists = watches.map(({ survey }) => survey.targetSpecies.map(speciesName).sort());
  const names = [...new Set(lists.flat())].sort();
  if (names.length === 0) return 'Every species was a target.';
  const varied = new Set(lists.map((list) => list.join())).size > 1;
  return `The target ${names.length > 1 ? 'species were' : 'species was'} ${listed(names)}${varied ? ', though the list was not the same at every watch' : ''}.`;
}

/** A record keeps the limits that its band had, so the project's list may not be all that were used. */
function bandSentence({ results: { project, activity } }: Context): string {
  const bands = project.bands.filter(({ retired }) => !retired).map(formatRange);
  const used = activity
    .flatMap(({ flightHeights, pointHeights }) => [...flightHeights.bands, ...pointHeights.bands])
    .sort((a, b) => a.minM - b.minM)
    .map(formatRange);
  const others = [...new Set(used)].filter((band) => !bands.includes(band));
  return others.length > 0
    ? `Heights were judged in bands, which changed during the work. The latest are ${listed(bands)}; records also have ${listed(others)}.`
    : `Heights were judged in bands: ${listed(bands)}.`;
}

function* watchMethods(context: Context): Generator<Markup> {
  yield markup`<h3>Vantage-point watches</h3>`;
  yield paragraphs(
    `An observer at a fixed point timed each flight of a target species in each height band, and drew its line on a map. ${targetSentence(context)} Other birds could be tallied in five-minute blocks. Effort is the time watched, without breaks, and a watch that found no birds counts in full. On the maps a flight is at rotor height if it spent any time in a band that the rotor reaches, and its arrow shows which way it went.`,
  );
  yield context.table(vantagePointTable(context));
}

const TRANSECTS = markup`<h3>Transects</h3>${paragraphs(
  'The observer followed a route and recorded each bird or flock at a point, with its number and, where noted, its height band, direction and behaviour. Passage is given as birds per hour and per km. Walked and driven transects are never pooled, and a transect that found no birds counts in full. The rates are indices of activity: they are not corrected for birds that were missed.',
  'Length comes from the GPS track, in steps of at least 15 m and without fixes worse than 50 m, unless the surveyor typed it in. A transect with no length adds neither birds nor km to the rate per km.',
)}`;

const DENSITY = paragraphs(
  'The density of flying birds is the sum of bird-seconds (flock size × seconds in flight) divided by the sum of seconds watched × km² in view, over all the watches of a month or season. That weights each vantage point by its time and area. A flight counts by the share of its line that lies within the viewshed, cut to the analysis area if there is one. Perched time is left out, and a watch counts only for the species that it was timing.',
  'A month with no watch is not surveyed, and is never taken as zero; a season pools its watches over all its months. Survey years are given apart and as their mean. The 95% interval comes from the spread between watches at each vantage point, and covers sampling only.',
);

const MODEL = paragraphs(
  'Collisions are estimated with the basic model (option 1) of Band (2012). Density, flight speed, the share of flight at rotor height and the hours of activity give the number of transits through the rotors. That is multiplied by the chance of a strike in one transit, the share of time in operation, and one less the avoidance rate. Day length follows Forsythe and others (1995). No correction is made for large arrays.',
  'The model assumes that each rotor faces the bird, that flights are spread evenly over the rotor’s height, and that every bird in view was seen. The avoidance rate moves the result more than sampling does, so each estimate is also given at a row of rates. This report makes no claim to follow any agency’s guidance.',
);

const REFERENCES = markup`<p class="note">Band, B. (2012). <i>Using a collision risk model to assess bird collision risks for offshore windfarms.</i> SOSS report, The Crown Estate.<br>
Forsythe, W. C. and others (1995). A model comparison for daylength as a function of latitude and day of year. <i>Ecological Modelling</i> 80: 87–95.</p>`;

export function* methods(context: Context): Generator<Markup> {
  const { results, watches, transects } = context;
  const { project } = results;
  const seasons = project.seasons.map(
    (season) => `${season.name} (${formatMonths(monthsOf(season, project.seasons))})`,
  );
  const assumed = !(project.hubHeightM && project.rotorDiameterM) && project.scenarios.length === 0;
  yield paragraphs([
    `${bandSentence(context)} Maps and height charts mark a rotor that sweeps ${formatRange(markedRotor(project))}${assumed ? ', which is assumed, since no turbine size was given' : ''}.`,
    watches.length > 0 && ` The year is divided into ${listed(seasons)}.`,
    ' Heights and directions are those of flying birds, wherever they flew. Times are local, and positions are in WGS84.',
  ]);
  if (watches.length > 0) yield* watchMethods(context);
  if (transects.length > 0) yield TRANSECTS;
  if (estimatesIn(results).length > 0)
    yield markup`<h3>Collision model</h3>${watches.length > 0 && DENSITY}${MODEL}${REFERENCES}`;
}
