export { DetailsSheet } from './DetailsSheet';
export { Figure, FigureRow, type FigureProps } from './Figures';
export { KeepAwake } from './KeepAwake';
export { ParkedChips } from './ParkedChips';
export { PointList, PointRow } from './PointList';
export { RecentValues } from './RecentValues';
export { StretchFields } from './StretchFields';
export { surveyScreen } from './surveyScreen';
export { useLifecycle, useStartTransect, useStartWatch } from './useLifecycle';
