import { useMemo, type ReactElement } from 'react';

import type { Stint } from '../../analysis/ledger';
import { useScene } from '../../data/useSite';
import { toMapFlight } from '../../domain/flight';
import { zoneOfRecord } from '../../domain/observation';
import type { Project } from '../../domain/project';
import { flightFeatures, pointFeatures } from '../../map/features';
import { FittedMap } from '../../map/FittedMap';

/** Of one species, or of all. */
export function ActivityMap({
  project,
  stints,
  speciesId,
}: {
  project: Project;
  stints: Stint[];
  speciesId?: string;
}): ReactElement | null {
  const scene = useScene(project);
  const view = useMemo(() => {
    const shown = (record: { speciesId: string }): boolean => !speciesId || record.speciesId === speciesId;
    const points = stints
      .flatMap((stint) => stint.points.filter(shown))
      .map((point) => ({ ...point, zone: zoneOfRecord(point, project) }));
    const flights = stints
      .flatMap((stint) => stint.flights.filter(({ flight }) => shown(flight)))
      .map(({ flight }) => toMapFlight(flight, project));
    return (
      scene && {
        scene,
        data: { points: pointFeatures(points), flights: flightFeatures(flights) },
        focus: [
          ...scene.extent,
          ...points,
          ...flights.flatMap(({ line }) => [...line.slice(0, 1), ...line.slice(-1)]),
        ],
      }
    );
  }, [project, scene, stints, speciesId]);
  return view ? <FittedMap {...view} /> : null;
}
