import { groupBy } from '../../domain/collections';
import type { Project } from '../../domain/project';
import { nameSurvey, type Survey } from '../../domain/survey';
import type { Ledger } from '../ledger';
import { duplicateFlights, duplicatePoints, twinVantagePoints } from './duplicates';
import { implausibleLengths, missingTracks, overlappingSurveys } from './effort';
import { faultyFlights, flightsOutOfView, speciesOffList } from './flights';
import { countChecks, KINDS, type CheckKind } from './kinds';
import { conflicts, drafts, heightsOutOfBand, typedNames } from './records';
import { subjectsOf, type Finding, type Remedy } from './subject';
import { missingWeather, poorVisibility } from './weather';

export { countChecks, KINDS, type CheckKind };

/** Something in the data that a person should look at. */
export interface Check {
  id: string;
  kind: CheckKind;
  /** What is wrong, in a few words, the same for all of its kind. */
  title: string;
  /** Which survey and record: the heading, then the detail. It never holds a position or a note. */
  message: string;
  heading: string;
  detail: string;
  remedy: Remedy;
  /** The survey that keeps its acceptance. Null if it cannot be accepted. */
  surveyId: string | null;
  /** The user has found it to be right as it stands. */
  accepted: boolean;
}

/** All that the checks need of a project. */
type Inputs = Pick<Project, 'birds'>;

function findingsIn(ledger: Ledger, { birds }: Inputs): Finding[] {
  const subjects = subjectsOf(ledger);
  return [
    ...conflicts(ledger),
    ...drafts(ledger),
    ...faultyFlights(subjects, ledger),
    ...flightsOutOfView(ledger),
    ...speciesOffList(ledger, birds),
    ...heightsOutOfBand(ledger),
    ...typedNames(ledger),
    ...overlappingSurveys(subjects),
    ...duplicateFlights(subjects),
    ...duplicatePoints(ledger),
    ...implausibleLengths(subjects, ledger),
    ...missingTracks(subjects, ledger),
    ...poorVisibility(subjects, ledger),
    ...missingWeather(subjects),
    ...twinVantagePoints(ledger),
  ];
}

/** Open and accepted alike, the most pressing kind first. */
export function allChecks(ledger: Ledger, project: Inputs): Check[] {
  const keepers = new Map<string, string>();
  for (const { id, acceptedChecks } of ledger.evidence.surveys)
    for (const checkId of acceptedChecks) keepers.set(checkId, id);
  const names = new Map<Survey | undefined, string>(
    ledger.evidence.surveys.map((survey) => [survey, nameSurvey(survey)]),
  );

  function toCheck({
    kind,
    key,
    survey,
    heading = names.get(survey) ?? 'Project',
    detail,
    remedy,
  }: Finding): Check {
    const { title, mustMend } = KINDS[kind];
    const id = `${kind}:${key}`;
    const surveyId = mustMend ? null : (keepers.get(id) ?? survey?.id ?? null);
    const accepted = !mustMend && keepers.has(id);
    return { id, kind, title, message: `${heading}: ${detail}`, heading, detail, remedy, surveyId, accepted };
  }

  const found = groupBy(findingsIn(ledger, project), ({ kind }) => kind);
  return (Object.keys(KINDS) as CheckKind[]).flatMap((kind) => found.get(kind)?.map(toCheck) ?? []);
}

/** Those that are neither mended nor accepted. */
export function findChecks(ledger: Ledger, project: Inputs): Check[] {
  return allChecks(ledger, project).filter(({ accepted }) => !accepted);
}
