import { renderRouter } from 'expo-router/testing-library';

import { useOverlays } from '../ui/overlays';

/** Renders the whole app at a route, as at a fresh launch. */
export function renderApp(initialUrl: string): void {
  useOverlays.setState(useOverlays.getInitialState());
  renderRouter('src/app', { initialUrl });
}
