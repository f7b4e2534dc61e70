import { nameOfMonth } from '../../analysis/calendar';
import type { Stint } from '../../analysis/ledger';
import { NONE, type Table } from '../../analysis/present/table';
import { isExcludedAt } from '../../analysis/spans';
import { groupBy } from '../../domain/collections';
import { compassPoint } from '../../domain/direction';
import { groupDigits } from '../../domain/numbers';
import { hasWeather, type Survey } from '../../domain/survey';
import type { Context } from './context';
import { paragraphs, type Markup } from './markup';

const given = <Value>(values: (Value | null)[]): Value[] => values.filter((value) => value !== null);

function range(values: (number | null)[]): string {
  const sorted = given(values).sort((a, b) => a - b);
  const ends = new Set([...sorted.slice(0, 1), ...sorted.slice(-1)]);
  return [...ends].join(' to ').replaceAll('-', '−') || NONE;
}

/** All of them, where several are as common. */
function commonest(values: (string | null)[]): string {
  const counts = [...groupBy(given(values), (value) => value)];
  const most = Math.max(...counts.map(([, { length }]) => length));
  return counts.flatMap(([value, { length }]) => (length === most ? value : [])).join(', ') || NONE;
}

/** A survey belongs to the month in which it first counts. */
function monthRows(stints: readonly Stint[], cellsOf: (surveys: Survey[]) => string[]): Table['rows'] {
  const firsts = [...groupBy(stints, ({ survey }) => survey).values()].flatMap((own) => own.slice(0, 1));
  const row = (name: string, some: Stint[]): string[] => [name, ...cellsOf(some.map(({ survey }) => survey))];
  const months = [...groupBy(firsts, ({ month }) => month)].map(([month, some]) => ({
    cells: row(nameOfMonth(month), some),
  }));
  return months.length > 1 ? [...months, { strong: true, cells: row('All months', firsts) }] : months;
}

export function* weather({ results, watches, transects, table }: Context): Generator<Markup> {
  const bySurvey = groupBy(results.evidence.weather, ({ surveyId }) => surveyId);
  const notesOf = (survey: Survey) =>
    (bySurvey.get(survey.id) ?? []).filter(({ at }) => !isExcludedAt(survey, at));
  const watchesNoted = watches.some(({ survey }) => notesOf(survey).length > 0);
  const transectsNoted = transects.some(({ survey }) => hasWeather(survey));
  yield paragraphs(
    watchesNoted || transectsNoted
      ? 'Conditions are as the observers noted them, during the surveys that count. The survey log gives each visit.'
      : 'No weather was noted during the surveys that count.',
  );

  if (watchesNoted)
    yield table({
      title: 'Weather during watches',
      columns: [
        'Month',
        'Commonest wind',
        'Beaufort',
        'Cloud, oktas',
        'Visibility, km',
        '°C',
        'Wet',
        'Notes',
      ],
      wordColumns: 2,
      rows: monthRows(watches, (surveys) => {
        const notes = surveys.flatMap(notesOf);
        const rains = given(notes.map(({ rain }) => rain));
        return [
          commonest(notes.map(({ windFrom }) => windFrom)),
          ...(['windBeaufort', 'cloudOktas', 'visibilityKm', 'temperatureC'] as const).map((reading) =>
            range(notes.map((note) => note[reading])),
          ),
          rains.length > 0 ? groupDigits(rains.filter((rain) => rain !== 'none').length) : NONE,
          groupDigits(notes.length),
        ];
      }),
      note: 'Wet is the number of notes with any rain or snow.',
    });
  if (transectsNoted)
    yield table({
      title: 'Wind during transects',
      columns: ['Month', 'Commonest wind', 'Speed, m/s', 'Visits with weather noted'],
      wordColumns: 2,
      rows: monthRows(transects, (surveys) => [
        commonest(given(surveys.map(({ windDirDeg }) => windDirDeg)).map(compassPoint)),
        range(surveys.map(({ windSpeedMs }) => windSpeedMs)),
        `${surveys.filter(hasWeather).length} of ${surveys.length}`,
      ]),
    });
}
