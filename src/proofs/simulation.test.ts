// Holds the app's estimate to birds that are flown across a site and counted through its rotors.
import { buildLedger } from '../analysis/ledger';
import { resultsOf, summarise } from '../analysis/results';
import { seeded } from '../domain/random';
import { insertRows } from '../store/insertRows';
import * as schema from '../store/schema';
import { testDatabase } from '../testing/nodeDatabase';
import { loadResults } from '../testing/results';
import { keepWatch, POSTS, PROJECT, SITE } from './simulation/fieldwork';
import { countCrossings, fly, SEASON } from './simulation/sky';

const WATCH_S = 3 * 3600;
/** Longer than nearly any flight, so the sky is as full when a watch starts as when it ends. */
const LEAD_S = 1800;
/** Enough for over 20,000 flock crossings in one season. */
const BUSY_PER_HOUR = 75;

const transitsIn = ({ collisions }) => collisions[0]?.estimates[0].mean.transits;

function threeHoursOf(random, day) {
  const fromS = random.between(Math.ceil(day.fromS) + LEAD_S, Math.floor(day.toS) - WATCH_S);
  return { fromS, toS: fromS + WATCH_S };
}

describe('predicted transits', () => {
  let db, counted;

  beforeAll(async () => {
    const random = seeded(1);
    const traffic = { flocksPerHour: BUSY_PER_HOUR, flockSize: () => random.between(1, 5) };
    const flocksByDay = SEASON.map((day) => fly(random, traffic, day));
    // The first post is watched every day, the second every other day, and the third one day in three.
    const kept = SEASON.flatMap((day, index) =>
      POSTS.filter((_, rank) => index % (rank + 1) === 0).map((post) =>
        keepWatch(post, threeHoursOf(random, day), flocksByDay[index]),
      ),
    );
    const watches = kept.map(({ watch }, index) => ({ ...watch, key: index + 1 }));
    counted = countCrossings(flocksByDay.flat());
    db = await testDatabase();
    await db.write(async (tx) => {
      await insertRows(tx, schema.projects, [PROJECT]);
      await insertRows(tx, schema.turbines, SITE.turbines);
      await insertRows(tx, schema.layers, SITE.layers);
      await insertRows(tx, schema.vantagePoints, SITE.vantagePoints);
      await insertRows(tx, schema.surveys, watches);
      for (const { flights } of kept) await insertRows(tx, schema.flights, flights);
    });
  });

  test('are within 5% of the birds counted through the rotors', async () => {
    const { count } = transitsIn(await loadResults(db, PROJECT));
    expect(counted.flocks).toBeGreaterThanOrEqual(20_000);
    for (const predicted of count) expect(Math.abs(predicted / counted.birds - 1)).toBeLessThan(0.05);
  });

  test('are too many without the analysis area, which keeps the loch’s birds out', async () => {
    const { count } = transitsIn(await loadResults(db, { ...PROJECT, analysisArea: null }));
    expect(count[0] / counted.birds).toBeGreaterThan(1.1);
  });
});

describe('the interval', () => {
  const SEASONS = 1000;
  const FLOCKS_PER_HOUR = 2;
  /** 48, 36 and 24 hours. */
  const ROTA = [16, 12, 8].flatMap((count, index) => Array(count).fill(POSTS[index]));

  /** Log-normal: half have 12 birds or fewer, and one in 60 has over 100. */
  function aSkein(random) {
    const normal = Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
    return Math.ceil(12 * Math.exp(normal));
  }

  /** Some days are far busier than others: a gamma of shape 2 and mean 1. */
  const bustle = (random) => -Math.log((1 - random()) * (1 - random())) / 2;

  async function surveyOneSeason(random, flockSize) {
    const kept = ROTA.map((post, turn) => {
      const spell = threeHoursOf(random, SEASON[4 * turn]);
      const traffic = { flocksPerHour: FLOCKS_PER_HOUR * bustle(random), flockSize };
      return keepWatch(post, spell, fly(random, traffic, { ...spell, fromS: spell.fromS - LEAD_S }));
    });
    const evidence = {
      site: SITE,
      surveys: kept.map(({ watch }) => watch),
      flights: kept.flatMap(({ flights }) => flights),
      points: [],
      tallies: [],
      weather: [],
      fixes: new Map(),
    };
    const ledger = await buildLedger(evidence, { layerId: 'boundary' });
    return transitsIn(resultsOf(summarise(ledger, PROJECT.seasons, {}), PROJECT));
  }

  test.each([
    ['single birds', () => 1],
    ['flocks', aSkein],
  ])('covers the true rate in at least 90% of 1,000 seasons, for %s', async (_, flockSize) => {
    const random = seeded(2);
    // The truth is counted too: in a season busy enough to make chance small, and scaled down.
    const busy = SEASON.flatMap((day) => fly(random, { flocksPerHour: BUSY_PER_HOUR, flockSize }, day));
    const truth = (countCrossings(busy).birds * FLOCKS_PER_HOUR) / BUSY_PER_HOUR;
    let covered = 0;
    for (let season = 0; season < SEASONS; season++) {
      const interval = (await surveyOneSeason(random, flockSize))?.interval;
      if (interval && interval[0] <= truth && truth <= interval[1]) covered++;
    }
    expect(covered / SEASONS).toBeGreaterThanOrEqual(0.9);
  });
});
