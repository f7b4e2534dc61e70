import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { database } from '../platform/database';
import { useOverlays } from '../ui/overlays';

/** Renders the whole app at a route, as at a fresh launch, and lets it open its database. */
export async function renderApp(initialUrl: string): Promise<void> {
  useOverlays.setState(useOverlays.getInitialState());
  renderRouter('src/app', { initialUrl });
  await act(database);
}

export const PATIENT = { timeout: 10_000 };

/** Presses the topmost such control, and lets any write that it starts finish. */
export async function press(role: string, name: string | RegExp): Promise<void> {
  const [control] = (await screen.findAllByRole(role, { name }, PATIENT)).slice(-1);
  await act(async () => control && fireEvent.press(control));
}
