export { currentFix, useCurrentFix } from './gpsState';
export { LocationNotice, PermissionsScreen } from './Permissions';
export { TrackingController } from './TrackingController';
export { useHeading } from './useHeading';
export { PointPhone } from './PointPhone';
