import type { ReactElement } from 'react';

import { useStoreQuery } from '../../data/useStoreQuery';
import type { Project } from '../../domain/project';
import { speciesName } from '../../domain/species/ref';
import { sensitivityOf } from '../../domain/species/sensitive';
import { loadSpeciesInScope } from '../../store/recordedSpecies';
import { Notice } from '../../ui/Notice';

/** Export withholds nothing, so it says when that matters. */
export function SensitiveNotice({
  project,
  surveyId,
}: {
  project: Project;
  surveyId?: string;
}): ReactElement | null {
  const { id: projectId, sensitiveSpecies } = project;
  const recorded =
    useStoreQuery(
      ['export-species', projectId, surveyId],
      [],
      (db) => loadSpeciesInScope(db, { projectId, surveyId }),
      {
        enabled: sensitiveSpecies.length > 0,
        gcTime: 0,
      },
    ).data ?? [];
  const { isMarked, covers } = sensitivityOf(sensitiveSpecies);
  if (!recorded.some(covers)) return null;
  const names = [...new Set(recorded.filter(isMarked).map(speciesName))].join(', ');
  const warning = names
    ? `These files will show where sensitive species were seen: ${names}.`
    : 'These files will hold unidentified birds, which could be sensitive species.';
  return <Notice message={`${warning} To publish, use the report pack’s public copy, in Results.`} />;
}
