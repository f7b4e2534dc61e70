import { useMemo } from 'react';

import { useSettings } from '../../data/useSettings';
import { useStoreQuery } from '../../data/useStoreQuery';
import type { Project } from '../../domain/project';
import type { SpeciesRef } from '../../domain/species/ref';
import {
  buildSpeciesIndex,
  currentRefs,
  speciesFinder,
  type SpeciesFinder,
  type SpeciesIndex,
} from '../../domain/species/search';
import { loadEarlierSpecies, loadSurveySpecies } from '../../store/recordedSpecies';
import { flights, observations, species, tallies } from '../../store/schema';
import { loadSpeciesList } from '../../store/species';

const EARLIER_CHIPS = 8;

/** Built once, and again only when the list or the language changes. */
export function useSpeciesIndex(): SpeciesIndex | undefined {
  const { speciesLanguage } = useSettings();
  return useStoreQuery(
    ['species-index', speciesLanguage],
    [species],
    async (db) => buildSpeciesIndex(await loadSpeciesList(db), speciesLanguage),
    { structuralSharing: false, gcTime: Infinity },
  ).data;
}

export interface SurveySpecies {
  finder: SpeciesFinder;
  chips: SpeciesRef[];
}

/** Chips are the targets, then those of earlier surveys, then this survey's new ones: so none moves during it. */
export function useSurveySpecies(project: Project, surveyId: string): SurveySpecies | null {
  const index = useSpeciesIndex();
  const earlier = useStoreQuery(
    ['earlier-species', surveyId],
    [],
    (db) => loadEarlierSpecies(db, project.id, surveyId),
    { gcTime: 0 },
  ).data;
  const current = useStoreQuery(['survey-species', surveyId], [observations, flights, tallies], (db) =>
    loadSurveySpecies(db, surveyId),
  ).data;
  const targets = project.targetSpecies;
  return useMemo(() => {
    if (!index || !earlier || !current) return null;
    return {
      finder: speciesFinder(index, currentRefs(index, [...targets, ...current, ...earlier])),
      chips: currentRefs(index, [...targets, ...earlier.slice(0, EARLIER_CHIPS), ...current]),
    };
  }, [index, targets, earlier, current]);
}
