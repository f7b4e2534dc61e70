export interface TransitInputs {
  bodyLengthM: number;
  wingspanM: number;
  flightSpeedMs: number;
  flightType: 'flapping' | 'gliding';
  rotorRadiusM: number;
  rotorRpm: number;
  maxChordM: number;
  pitchDeg: number;
  nBlades: number;
}

/** The chord as a share of its widest, at 0.05, 0.1, … 1 of the radius (Band 2012). */
const CHORD_PROFILE = [
  0.73, 0.79, 0.88, 0.96, 1, 0.98, 0.92, 0.85, 0.8, 0.75, 0.7, 0.64, 0.58, 0.52, 0.47, 0.41, 0.37, 0.3, 0.24,
  0,
];

/** The chance that a bird which flies through the rotor, and takes no action, is struck. */
export function strikeChance(inputs: TransitInputs, heading: 'upwind' | 'downwind'): number {
  const { bodyLengthM, wingspanM, flightSpeedMs, rotorRadiusM, nBlades } = inputs;
  const radiansPerS = (2 * Math.PI * inputs.rotorRpm) / 60;
  const pitch = (inputs.pitchDeg * Math.PI) / 180;
  const [along, across] = [Math.sin(pitch) * (heading === 'upwind' ? 1 : -1), Math.cos(pitch)];
  const spanM = wingspanM * (inputs.flightType === 'gliding' ? 2 / Math.PI : 1);

  return CHORD_PROFILE.reduce((sum, share, index) => {
    const x = (index + 1) / CHORD_PROFILE.length;
    const alpha = flightSpeedMs / (x * rotorRadiusM * radiansPerS);
    const bladeM = Math.abs(inputs.maxChordM * share * (along + alpha * across));
    // The test ignores gliding, as the published spreadsheet's does.
    const birdM = alpha < bodyLengthM / wingspanM ? bodyLengthM : spanM * alpha;
    const chance = Math.min(1, (nBlades * radiansPerS * (bladeM + birdM)) / (2 * Math.PI * flightSpeedMs));
    return sum + 0.1 * chance * (x < 1 ? x : 0.5);
  }, 0);
}
