export { ExportScreen } from './ExportScreen';
export { ReportPackButton } from './ReportPackButton';
