export { SpeciesImportScreen as default } from '../../features/speciesImport';
export { CrashScreen as ErrorBoundary } from '../../features/shell';
