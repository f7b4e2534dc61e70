import { MINUTE_MS } from '../../domain/time';
import type { WholeSurvey } from '../../store/example';

type Mishap = (watch: WholeSurvey) => Partial<WholeSurvey>;

const fog: Mishap = ({ survey, weather }) => ({
  survey: { ...survey, exclusions: [{ span: null, reason: 'Hill fog hid most of the viewshed.' }] },
  weather: weather.map((note) => ({ ...note, cloudOktas: 8, rain: 'drizzle', visibilityKm: 0.4 })),
  flights: [],
});

const helicopter: Mishap = ({ survey }) => ({
  survey: {
    ...survey,
    exclusions: [
      {
        span: [survey.startedAt + 40 * MINUTE_MS, survey.startedAt + 70 * MINUTE_MS],
        reason: 'A helicopter was lifting fence posts over the site.',
      },
    ],
  },
});

const undrawnLine: Mishap = ({ flights }) => ({
  flights: flights.map((flight, index) => (index === 0 ? { ...flight, line: [] } : flight)),
});

const forgottenWeather: Mishap = () => ({ weather: [] });

/** By the watch's place in the order in which they are made. */
const MISHAPS: Record<number, Mishap> = {
  4: helicopter,
  18: undrawnLine,
  46: undrawnLine,
  54: fog,
  72: forgottenWeather,
};

/** Two exclusions for the report to list, and three faults for the checks to find. */
export const withMishap = (watch: WholeSurvey, index: number): WholeSurvey => ({
  ...watch,
  ...MISHAPS[index]?.(watch),
});
