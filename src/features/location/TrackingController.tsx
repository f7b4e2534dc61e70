import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStoreQuery } from '../../data/useStoreQuery';
import { readAccess, startFixes, stopFixes } from '../../platform/location';
import { surveys } from '../../store/schema';
import { isRecording } from '../../store/tracks';
import { useGps } from './gpsState';

let lastChange = Promise.resolve();

async function apply(recording: boolean): Promise<void> {
  if (recording) return startFixes();
  await stopFixes();
  useGps.setState({ fix: null, fault: null, access: await readAccess() });
}

/** One change at a time, so that a slow start cannot outlive the stop that followed it. */
function agreeWith(recording: boolean): void {
  lastChange = lastChange
    .then(() => apply(recording))
    .catch((error: Error) => useGps.setState({ fault: `The GPS did not start. ${error.message}` }));
}

/** Makes the GPS agree with the database: at launch, on each change, and on return from the system's settings. */
export function TrackingController(): null {
  const recording = useStoreQuery(['recording'], [surveys], isRecording).data;
  useEffect(() => {
    if (recording === undefined) return;
    agreeWith(recording);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && agreeWith(recording),
    );
    return () => subscription.remove();
  }, [recording]);
  return null;
}
