import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { colourOf } from '../domain/bands';
import type { MapFlight } from '../domain/flight';
import type { Position } from '../domain/geo';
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

  function toPixel(position: Position): [number, number] {
    const [x, y] = project(position);
    return [SIZE / 2 + (x - midX) * scale, SIZE / 2 + (y - midY) * scale];
  }

  return (
    <Svg width={SIZE} height={SIZE} aria-hidden>
      <Rect width={SIZE} height={SIZE} rx={radius.control} fill={theme.tint} />
      {[
        ...sketch.map((line) => ({ line, colour: theme.ink })),
        ...flights.map(({ line, zone }) => ({ line, colour: colourOf(zone) })),
      ].map(({ line, colour }, index) => (
        <Polyline
          key={index}
          points={line.map(toPixel).join(' ')}
          fill="none"
          stroke={colour}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      ))}
      {points.map((point) => {
        const [cx, cy] = toPixel(point);
        return (
          <Circle
            key={point.id}
            cx={cx}
            cy={cy}
            r={3.5}
            stroke="#ffffff"
            strokeWidth={0.75}
            fill={colourOf(point.zone)}
          />
        );
      })}
    </Svg>
  );
}
