import { ended, tapped, type Flight } from '../../domain/flight';
import { positionAt, type Position } from '../../domain/geo';
import type { Behaviour } from '../../domain/observation';
import type { Project } from '../../domain/project';
import type { Random } from '../../domain/random';
import { contains, type Area } from '../../domain/shapes';
import { aFlock, aHeightM, type Target } from './birds';
import { rounded } from './site';
import { bandAt } from './visit';

export interface Outlook {
  from: Position;
  ground: Area;
}

const STEP_S = 6;
const MIN_STEPS = 5;
const MAX_STEPS = 32;
/** Birds that are passing through follow the glen, one way or the other. */
const GLEN_DEG = [150, 330];

/** Ends where the bird is lost, at the latest just outside the view. */
function wander(random: Random, { from, ground }: Outlook, stepM: number, behaviour: Behaviour): Position[] {
  const direct = behaviour === 'direct flight';
  const thermalDeg = behaviour === 'circling' || behaviour === 'soaring' ? random.pick([-36, 36]) : 0;
  const steps = random.between(2 * MIN_STEPS, MAX_STEPS);
  let position = positionAt(from, random.below(360), random.between(300, 1900));
  let headingDeg = direct ? random.pick(GLEN_DEG) + random.between(-35, 35) : random.below(360);
  let turnDeg = 0;
  const line = [position];
  while (line.length <= steps && contains(ground, position)) {
    const climbing = behaviour === 'circling' ? line.length < 22 : line.length > 5 && line.length < 17;
    turnDeg = 0.7 * turnDeg + (random() - 0.5) * (direct ? 6 : thermalDeg ? 16 : 45);
    headingDeg += turnDeg + (climbing ? thermalDeg : 0);
    position = positionAt(position, headingDeg, stepM);
    // A thermal drifts with the wind, which draws its circles out into loops.
    if (thermalDeg) position = positionAt(position, 50, stepM / 3);
    line.push(position);
  }
  return line;
}

/** Fills in a flight that has just been started. */
export function flown(
  random: Random,
  project: Project,
  outlook: Outlook,
  target: Target,
  started: Flight,
): Flight {
  const behaviour = random.pick(target.behaviours);
  let line: Position[] = [];
  while (line.length <= MIN_STEPS) line = wander(random, outlook, target.groundSpeedMs * STEP_S, behaviour);

  const seconds = (line.length - 1) * STEP_S + random.below(STEP_S);
  const [firstM, lastM] = [aHeightM(random, target), aHeightM(random, target)];
  let flight = started;
  for (let second = 0; second < seconds; second += STEP_S + 1) {
    const band = bandAt(project, firstM + ((lastM - firstM) * second) / seconds);
    flight = tapped(flight, band, started.startedAt + second * 1000);
  }
  return {
    ...ended(flight, started.startedAt + seconds * 1000),
    ...aFlock(random, target),
    behaviour,
    notes: random() < 0.15 ? random.pick(target.notes) : '',
    line: line.map(rounded),
  };
}
