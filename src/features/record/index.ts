export { PointSheet } from './PointSheet';
export { RecordSheets } from './RecordSheets';
export { useRecorder, type Recorder } from './useRecorder';
export { RemarkFields } from './RemarkFields';
export { SpeciesFields } from './SpeciesFields';
