export { ProjectList } from './ProjectList';
export { ProjectSpeciesScreen } from './ProjectSpeciesScreen';
export { SpeciesScreen } from './SpeciesScreen';
export { SpeciesPicker } from './SpeciesPicker';
export { useSurveySpecies, type SurveySpecies } from './useSpecies';
