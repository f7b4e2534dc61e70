import { countOf } from '../../domain/numbers';

interface Kind {
  title: string;
  /** What follows their number, for one and for several. */
  counted: [one: string, many: string];
  /** What it does to the figures, and what to do about it. */
  advice: string;
  /** It cannot be right as it stands. */
  mustMend?: true;
}

const kinds = {
  conflict: {
    title: 'Undecided merge conflict',
    counted: ['merge conflict is undecided', 'merge conflicts are undecided'],
    advice: 'Until you decide, the later edit counts.',
    mustMend: true,
  },
  draft: {
    title: 'Unfinished draft',
    counted: ['draft is unfinished', 'drafts are unfinished'],
    advice: 'What a draft holds is in no figure or export. Save it or discard it.',
    mustMend: true,
  },
  'no-end': {
    title: 'Flight that was never ended',
    counted: ['flight was never ended', 'flights were never ended'],
    advice: 'It has no seconds until you say when the bird was lost.',
    mustMend: true,
  },
  'no-species': {
    title: 'Flight with no species',
    counted: ['flight has no species', 'flights have no species'],
    advice: 'It is in no figure until it has one.',
  },
  'no-height': {
    title: 'Flight with no height',
    counted: ['flight has no height', 'flights have no height'],
    advice: 'It counts as time in flight, but not in the shares by height.',
  },
  'no-line': {
    title: 'Flight with no line',
    counted: ['flight has no line', 'flights have no line'],
    advice: 'Without a line it is on no map, and counts as wholly in view.',
  },
  'outside-watch': {
    title: 'Flight outside its watch',
    counted: ['flight is outside its watch', 'flights are outside their watch'],
    advice: 'Only its time within the watch counts. Correct its start, or the times of the watch.',
  },
  'outside-viewshed': {
    title: 'Flight outside its viewshed',
    counted: ['flight is outside its viewshed', 'flights are outside their viewshed'],
    advice:
      'It counts by the share of its line in view. Check the line, the viewshed and the watch’s vantage point.',
  },
  'off-list': {
    title: 'Species timed off the target list',
    counted: ['case of a species timed off the target list', 'cases of a species timed off the target list'],
    advice: 'These flights give no density until you say since when the species has been watched for.',
  },
  height: {
    title: 'Height outside its band',
    counted: ['height is outside its band', 'heights are outside their band'],
    advice: 'Correct the height or the band.',
  },
  'typed-name': {
    title: 'Unmatched species name',
    counted: ['species name is unmatched', 'species names are unmatched'],
    advice: 'A typed name counts as a species of its own until it is matched.',
  },
  duplicate: {
    title: 'Likely duplicate',
    counted: ['likely duplicate', 'likely duplicates'],
    advice: 'Both count. Delete one if they are the same.',
  },
  'two-places': {
    title: 'One observer in two places',
    counted: ['survey has its observer in two places', 'surveys have their observer in two places'],
    advice: 'Correct the observer or the times of one of the two.',
  },
  length: {
    title: 'Survey of implausible length',
    counted: ['survey has an implausible length', 'surveys have an implausible length'],
    advice: 'Every rate rests on effort. Correct the survey, or exclude what does not belong.',
  },
  track: {
    title: 'Missing track',
    counted: ['transect is missing track', 'transects are missing track'],
    advice: 'Birds per km need the whole length. Type it in the transect’s details.',
  },
  visibility: {
    title: 'Visibility shorter than the viewshed',
    counted: [
      'visibility reading is shorter than the viewshed',
      'visibility readings are shorter than the viewshed',
    ],
    advice: 'Unseen ground counts as watched, which understates density. Exclude that stretch.',
  },
  weather: {
    title: 'Missing weather',
    counted: ['survey is missing weather', 'surveys are missing weather'],
    advice: 'A report is expected to give the weather of each survey.',
  },
  twin: {
    title: 'Twin vantage points',
    counted: ['vantage point has a twin', 'vantage points have a twin'],
    advice: 'Their hours are counted apart. If they are one place, combine them.',
  },
} satisfies Record<string, Kind>;

export type CheckKind = keyof typeof kinds;

/** The most pressing first. */
export const KINDS: Record<CheckKind, Kind> = kinds;

/** `2 flights have no line` */
export const countChecks = (kind: CheckKind, count: number): string => countOf(count, ...KINDS[kind].counted);
