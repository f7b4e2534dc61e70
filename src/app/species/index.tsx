export { SpeciesScreen as default } from '../../features/species';
export { CrashScreen as ErrorBoundary } from '../../features/shell';
