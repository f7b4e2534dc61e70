export { SpeciesImportScreen } from './SpeciesImportScreen';
