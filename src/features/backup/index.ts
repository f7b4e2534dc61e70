export { BackupNotice } from './BackupNotice';
export { describeCounts, useBackup, useNotBackedUp } from './useBackup';
export { HistoryRow } from './HistoryRow';
export { MoveSheet } from './MoveSheet';
export { OpenSheet } from './OpenSheet';
export { TeamScreen, useDisputes } from './TeamScreen';
export { useOpenFile } from './useOpenFile';
