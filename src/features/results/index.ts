export { ActivityScreen } from './ActivityScreen';
export { CollisionsScreen } from './CollisionsScreen';
export { EffortScreen } from './EffortScreen';
export { EstimateScreen } from './EstimateScreen';
export { ResultsTab } from './ResultsTab';
