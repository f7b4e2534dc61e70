export { ProjectSpeciesScreen } from './ProjectSpeciesScreen';
export { SpeciesScreen } from './SpeciesScreen';
export { useSurveySpecies } from './useSpecies';
