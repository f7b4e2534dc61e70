import { monthsOf, type Season } from '../domain/seasons';
import { MONTHS } from '../domain/time';
import type { Stint } from './ledger';

/** One season of one year. Its months are twelve times the year, plus the month from 0. */
export interface SurveySeason {
  season: Season;
  name: string;
  months: number[];
}

export interface SurveyYear {
  name: string;
  seasons: SurveySeason[];
}

const yearOf = (month: number): number => Math.floor(month / 12);

/** `Apr 2027` */
export const nameOfMonth = (month: number): string => `${MONTHS[month % 12]} ${yearOf(month)}`;

/** `2027`, `2027–28` */
function yearsOf(first: number, last: number): string {
  return yearOf(first) + (yearOf(last) > yearOf(first) ? `–${String(yearOf(last)).slice(2)}` : '');
}

/** The years that hold a survey. They start with the season of the first watch, so no season is split. */
export function surveyYears(stints: readonly Stint[], seasons: readonly Season[]): SurveyYear[] {
  const firstMonth = (stints.find(({ view }) => view) ?? stints[0])?.month ?? 0;
  const opening =
    seasons.find((season) => monthsOf(season, seasons).includes(firstMonth % 12))?.firstMonth ?? 0;
  const intoYear = (month: number): number => (month - opening + 12) % 12;
  const inOrder = [...seasons].sort((a, b) => intoYear(a.firstMonth) - intoYear(b.firstMonth));

  return [...new Set(stints.map(({ month }) => month - intoYear(month)))].map((start) => ({
    name: yearsOf(start, start + 11),
    seasons: inOrder.map((season) => {
      const first = start + intoYear(season.firstMonth);
      const months = monthsOf(season, seasons).map((_, index) => first + index);
      return { season, months, name: `${season.name} ${yearsOf(first, first + months.length - 1)}` };
    }),
  }));
}
