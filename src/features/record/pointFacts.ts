import { formatRange } from '../../domain/bands';
import { formatDirection } from '../../domain/direction';
import { formatLength, formatPosition } from '../../domain/geo';
import { formatInGrid, gridOf } from '../../domain/grids';
import type { Project } from '../../domain/project';
import { nearestTurbine, type SiteTurbine } from '../../domain/site';
import type { Fact } from '../../ui/Facts';
import type { Observation } from '../../domain/observation';
import { formatSource, observerOf } from '../../domain/place';
import { bandOf } from '../../domain/recordForm';
import { formatClock, formatDay } from '../../domain/time';

const metres = (value: number | null): string | null => (value === null ? null : `${value} m`);

/** Every field of a record, in words. */
export function pointFacts(record: Observation, project: Project, turbines: readonly SiteTurbine[]): Fact[] {
  const grid = gridOf(project.gridEpsg);
  const turbine = nearestTurbine(turbines, record);
  const moment = { at: record.observedAt, offsetMin: record.offsetMin };
  const band = bandOf(record);
  const observer = observerOf(record);
  return [
    ['Scientific name', record.scientificName],
    ['Time', `${formatDay(moment)}, ${formatClock(moment, { seconds: true })}`],
    ['Direction', record.directionDeg === null ? null : formatDirection(record.directionDeg)],
    ['Height band', band && [...new Set([band.label, formatRange(band)])].join(', ')],
    ['Height', metres(record.heightM)],
    ['Behaviour', record.behaviour],
    ['Distance', metres(record.distanceM)],
    ['Age/sex', record.ageSex],
    ['Notes', record.notes],
    ['Position', formatPosition(record)],
    grid && [grid.name, formatInGrid(record, grid)],
    turbine && ['Nearest turbine', `${turbine.name}, ${formatLength(turbine.distanceM)}`],
    ['Source', formatSource(record)],
    ['Observer at', observer && formatPosition(observer)],
  ];
}
