import { bufferOf } from './buffer';
import { positionAt } from './geo';
import { seeded } from './random';
import { areaKm2, sector, unionOf } from './shapes';

test.each([0, 57, 71, -45])('at latitude %d the buffer is the union of whole discs', (lat) => {
  const random = seeded(lat + 100);
  for (const radiusM of [150, 500, 2000]) {
    const some = Array.from({ length: 25 }, () =>
      positionAt({ lat, lon: 9 }, random() * 360, random() * 2500),
    );
    const centres = [...some, { ...some[0] }];
    const whole = unionOf(centres.map((centre) => sector(centre, 0, 360, radiusM)));
    expect(areaKm2(bufferOf(centres, radiusM))).toBeCloseTo(areaKm2(whole), 7);
  }
});
