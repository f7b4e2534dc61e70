import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { colourOf } from '../domain/bands';
import { groupBy } from '../domain/collections';
import type { MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
import { roundTo } from '../domain/numbers';
import type { MapPoint } from '../domain/observation';
import { radius, useTheme } from '../ui/theme';
import { fit, project, worldPx } from '../domain/mercator';

const SIZE = 68;
const MARGIN = 10;

/** The shape of a survey, cheap enough for every row of a list. */
export function MiniMap({
  sketch,
  points,
  flights,
}: {
  sketch: Position[][];
  points: MapPoint[];
  flights: MapFlight[];
}): ReactElement {
  const theme = useTheme();
  const camera = fit([...sketch.flat(), ...points], SIZE - 2 * MARGIN);
  const [midX, midY] = camera ? project(camera.centre) : [0, 0];
  const scale = worldPx(camera?.zoom ?? 0);

  function toPixel(position: Position): string {
    const [x, y] = project(position);
    return `${roundTo(SIZE / 2 + (x - midX) * scale, 1)} ${roundTo(SIZE / 2 + (y - midY) * scale, 1)}`;
  }

  const lines = (all: Position[][]): string =>
    all.map((line) => (line.length > 1 ? `M${line.map(toPixel).join('L')}` : '')).join('');
  // A line of almost no length, with round ends, is a dot. That makes one element of each colour, not of each bird.
  const dots = (all: Position[]): string => all.map((position) => `M${toPixel(position)}h0.01`).join('');
  const byColour = <Mark extends MapPoint | MapFlight>(marks: Mark[]) => [
    ...groupBy(marks, ({ zone }) => colourOf(zone)),
  ];
  const strokes = [
    { d: lines(sketch), stroke: theme.ink, strokeWidth: 1.75 },
    ...byColour(flights).map(([stroke, some]) => ({
      d: lines(some.map(({ line }) => line)),
      stroke,
      strokeWidth: 1.75,
    })),
    { d: dots(points), stroke: '#ffffff', strokeWidth: 7.75 },
    ...byColour(points).map(([stroke, some]) => ({ d: dots(some), stroke, strokeWidth: 6.25 })),
  ];

  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={radius.control} fill={theme.tint} />
      {strokes
        .filter(({ d }) => d)
        .map((stroke, index) => (
          <Path key={index} {...stroke} fill="none" strokeLinecap="round" strokeLinejoin="round" />
        ))}
    </Svg>
  );
}
