import type { Point } from '../../analysis/evidence';
import { box, type Figure, type Mark } from '../../analysis/present/figure';
import { markedRotor } from '../../analysis/results';
import { groupBy } from '../../domain/collections';
import { zoneOfFlight, type Flight } from '../../domain/flight';
import { fromLonLat, type Position } from '../../domain/geo';
import { zoneOfRecord } from '../../domain/observation';
import { isPoints, linesOf, positionsOf, type Shape } from '../../domain/shapes';
import { extentOf, type SiteLayer } from '../../domain/site';
import { viewshedOf } from '../../domain/vantagePoint';
import { stampsOf, type Edition } from '../pack/edition';
import { frameAround, graticule, GROUND, northArrow, scaleBar, smallWords, type Frame } from './mapFrame';
import { drawLines, drawPlaces, legend, SITE_SYMBOLS, ZONE_SYMBOLS, type Drawn } from './mapSymbols';
import { PRINT, STAMP_COLOUR } from './svg';

export interface Records {
  points: Point[];
  flights: Flight[];
}

/** Turbines beyond this many are drawn without their names. */
const NAMED_TURBINES = 40;

function outlinesOf(shape: Shape): Position[][] {
  return isPoints(shape) ? [] : linesOf(shape).map((line) => line.map(fromLonLat));
}

/** Each on a white edge, so that it reads over the lines. */
function labels({ pixelOf, width }: Frame, places: readonly (Position & { name: string })[]): Mark[] {
  return places.flatMap((place) => {
    const [x, y] = pixelOf(place);
    const toLeft = x > width / 2 && x + 10 + 6 * place.name.length > width;
    const label = smallWords(place.name, x + (toLeft ? -8 : 8), y + 3.5, PRINT.ink, toLeft ? 'end' : 'start');
    const edge = { stroke: '#fff', strokeWidth: 2.5, strokeLinejoin: 'round', ariaHidden: 'true' };
    return [{ ...label, attributes: { ...label.attributes, ...edge } }, label];
  });
}

function figureOf(title: string, frame: Frame, layers: Drawn[], names: Mark[]): Figure {
  const { width, height } = frame;
  const symbols = [
    ...new Set(layers.flatMap(({ symbol, marks }) => (marks.length > 0 ? symbol : []))),
  ].reverse();
  const key = legend(frame, symbols);
  return {
    title,
    description: `A map, north up, showing: ${symbols.map(({ label }) => label.toLowerCase()).join(', ')}.`,
    width,
    height: key.bottom,
    marks: [
      box(0, 0, width, height, GROUND),
      ...graticule(frame),
      ...layers.flatMap(({ marks }) => marks),
      ...names,
      ...scaleBar(frame),
      ...northArrow(frame),
      // Hides whatever runs off the foot of the map.
      box(0, height, width, key.bottom - height, '#fff'),
      box(0.5, 0.5, width - 1, height - 1, 'none', { stroke: PRINT.muted, strokeWidth: 0.8 }),
      ...key.marks,
    ],
  };
}

export interface Atlas {
  site: () => Figure;
  records: (title: string, records: Records) => Figure;
}

/** Maps that share one frame, so that they can be compared. */
function atlasOf(edition: Edition, frame: Frame): Atlas {
  const {
    results: {
      evidence: { site },
      area,
      project,
    },
    sketches,
  } = edition;
  const viewsheds = site.vantagePoints.map(viewshedOf);
  // A map is the page most likely to be passed on alone.
  const stamp = smallWords(
    stampsOf(edition).join(' · '),
    frame.width - 8,
    frame.height - 11,
    STAMP_COLOUR,
    'end',
  );
  const shapesOf = (...kinds: SiteLayer['kind'][]): Shape[] =>
    site.layers.flatMap(({ kind, features }) =>
      kinds.includes(kind) ? features.map(({ shape }) => shape) : [],
    );
  const layer = (kind: SiteLayer['kind']): Drawn =>
    drawLines(frame, SITE_SYMBOLS[kind], shapesOf(kind).flatMap(outlinesOf));
  const views = viewsheds.map((viewshed) => drawLines(frame, SITE_SYMBOLS.viewshed, outlinesOf(viewshed)));
  const [boundary, routes] = [layer('boundary'), layer('route')];
  const limits = [drawLines(frame, SITE_SYMBOLS.area, area ? outlinesOf(area) : []), boundary];
  const turbines = drawPlaces(frame, SITE_SYMBOLS.turbine, site.turbines);
  const vantagePoints = drawPlaces(frame, SITE_SYMBOLS.vantagePoint, site.vantagePoints);
  const { minM, maxM } = markedRotor(project);
  const rotor = { hubHeightM: (minM + maxM) / 2, rotorDiameterM: maxM - minM };

  return {
    site() {
      const places = shapesOf('other', 'route', 'boundary').filter(isPoints);
      const ground = [layer('other'), drawPlaces(frame, SITE_SYMBOLS.place, places.flatMap(positionsOf))];
      const walks = [routes, drawLines(frame, SITE_SYMBOLS.track, sketches)];
      const named = [...(site.turbines.length <= NAMED_TURBINES ? site.turbines : []), ...site.vantagePoints];
      return figureOf(
        'The site and its surveys',
        frame,
        [...ground, ...views, ...walks, ...limits, turbines, vantagePoints],
        [...labels(frame, named), stamp],
      );
    },
    records(title, { points, flights }) {
      const pointsIn = groupBy(points, (point) => zoneOfRecord(point, rotor));
      const flightsIn = groupBy(flights, (flight) => zoneOfFlight(flight, rotor));
      const birds = [
        ...ZONE_SYMBOLS.map(({ zone, flight }) =>
          drawLines(frame, flight, flightsIn.get(zone)?.map(({ line }) => line) ?? [], { arrows: true }),
        ),
        ...ZONE_SYMBOLS.map(({ zone, point }) => drawPlaces(frame, point, pointsIn.get(zone) ?? [])),
      ];
      return flights.length > 0
        ? figureOf(
            title,
            frame,
            [...views, ...limits, ...birds, turbines, vantagePoints],
            [...labels(frame, site.vantagePoints), stamp],
          )
        : figureOf(title, frame, [routes, boundary, turbines, ...birds], [stamp]);
    },
  };
}

/** The page's width for everything, and half of it for point records alone. Null where nothing has a place. */
export function atlasesOf(edition: Edition): Record<'large' | 'small', Atlas | null> {
  const {
    evidence: { site },
    stints,
    area,
  } = edition.results;
  const core = [extentOf({ ...site, vantagePoints: [] }), ...stints.map(({ points }) => points)];
  const all = [
    ...core,
    site.vantagePoints,
    ...[...site.vantagePoints.map(viewshedOf), ...(area ? [area] : [])].map(positionsOf),
    ...edition.sketches,
    ...stints.flatMap(({ flights }) => flights.map(({ flight }) => flight.line)),
  ];
  const [large, small] = [frameAround(all, 660, 416), frameAround(core, 340, 270)];
  return { large: large && atlasOf(edition, large), small: small && atlasOf(edition, small) };
}
