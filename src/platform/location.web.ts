import type { LocationAccess, LocationListener } from '../domain/platform';
import { FRESH_MS, type Fix } from '../domain/track';
import { toFix } from './toFix';

const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const SILENCE_MS = 10_000;
/** A browser does not say that it is giving only the neighbourhood; the accuracy does. */
const APPROXIMATE_M = 1000;

let listener: LocationListener | undefined;
let stop: (() => void) | undefined;
let heardAt = 0;
let seen: LocationAccess = 'granted';

export function listenToLocation(given: LocationListener): void {
  listener = given;
}

export async function readAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return state;
  return state === 'prompt' && heardAt === 0 && seen === 'granted' ? 'undecided' : seen;
}

function report(access: LocationAccess): void {
  seen = access;
  listener?.access(access);
}

function receive(position: GeolocationPosition): void {
  heardAt = Date.now();
  report(position.coords.accuracy >= APPROXIMATE_M ? 'approximate' : 'granted');
  void listener?.fixes([toFix(position)]);
}

function refuse({ code, PERMISSION_DENIED }: GeolocationPositionError): void {
  if (code === PERMISSION_DENIED) report('denied');
  else if (Date.now() - heardAt > FRESH_MS) report('off');
}

/** A browser may report nothing while the user stands still, or after a refusal; a new watch asks afresh. */
export function startFixes(): Promise<void> {
  if (!stop) {
    const { geolocation } = navigator;
    let watch = geolocation.watchPosition(receive, refuse, OPTIONS);
    const timer = setInterval(() => {
      if (Date.now() - heardAt < SILENCE_MS) return;
      // Closed first: Chromium gives a second watch nothing until the position changes.
      geolocation.clearWatch(watch);
      watch = geolocation.watchPosition(receive, refuse, OPTIONS);
    }, SILENCE_MS);
    stop = () => {
      clearInterval(timer);
      geolocation.clearWatch(watch);
    };
  }
  return Promise.resolve();
}

export function stopFixes(): Promise<void> {
  stop?.();
  stop = undefined;
  return Promise.resolve();
}

export const openLocationSettings = null;

export function locateOnce(): Promise<Fix> {
  return new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, { ...OPTIONS, timeout: FRESH_MS }),
  ).then(toFix);
}
