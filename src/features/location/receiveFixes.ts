// Runs with no screen mounted: from the entry file, in the background too.
import { database } from '../../platform/database';
import { listenToLocation, stopFixes } from '../../platform/location';
import { onDeviceClock } from '../../tracking/deviceClock';
import { isPossible, trackWriter } from '../../tracking/trackWriter';
import { useGps } from './gpsState';

const store = trackWriter(database);
const retime = onDeviceClock();

listenToLocation({
  access: (access) => useGps.setState({ access }),
  async fixes(reported) {
    const batch = reported.filter(isPossible).sort((a, b) => a.at - b.at);
    const newest = batch.at(-1);
    if (!newest) return;
    useGps.setState(({ fix }) => ({ fix: fix && fix.at > newest.at && fix.at <= Date.now() ? fix : newest }));
    try {
      if (!(await store(retime(batch, Date.now())))) await stopFixes();
      useGps.setState({ fault: null });
    } catch (error) {
      useGps.setState({ fault: `The track is not being saved. ${(error as Error).message}` });
    }
  },
});
