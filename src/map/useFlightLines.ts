import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import type { Turbine } from '../domain/bands';
import { toMapFlight, type Flight, type MapFlight } from '../domain/flight';
import { flightFeatures } from './features';

/** The same features until a line or its colour changes, so that timing a flight does not redraw the map. */
export function useFlightLines(flights: readonly Flight[], turbine: Turbine): FeatureCollection {
  const drawn = useMemo(
    () =>
      JSON.stringify(
        flights.filter(({ line }) => line.length > 1).map((flight) => toMapFlight(flight, turbine)),
      ),
    [flights, turbine],
  );
  return useMemo(() => flightFeatures(JSON.parse(drawn) as MapFlight[]), [drawn]);
}
