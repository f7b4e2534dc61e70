import { useState, type ReactElement } from 'react';

import { exclusionMark, formatExcluded, type Exclusion, type Survey } from '../../domain/survey';
import { Row } from '../../ui/Row';
import { ExclusionSheet } from './ExclusionSheet';

/** What is excluded of a finished survey, and the way to exclude more. */
export function ExclusionRows({ survey, proposed }: { survey: Survey; proposed?: Exclusion }): ReactElement {
  const [open, setOpen] = useState<{ stored?: Exclusion } | null>(null);
  const isDone = survey.exclusions.some(({ span }) => span && span[0] === proposed?.span?.[0]);
  return (
    <>
      {survey.exclusions.map((stored, index) => (
        <Row
          key={index}
          label={`Excluded: ${formatExcluded(stored, survey)}`}
          detail={stored.reason}
          onPress={() => setOpen({ stored })}
        />
      ))}
      {!isDone && exclusionMark(survey) !== 'excluded' && (
        <Row
          label="Exclude from analysis"
          detail={
            proposed ? formatExcluded(proposed, survey) : `The whole ${survey.kind}, or a stretch of it`
          }
          onPress={() => setOpen({})}
        />
      )}
      {open && <ExclusionSheet survey={survey} proposed={proposed} {...open} onClose={() => setOpen(null)} />}
    </>
  );
}
