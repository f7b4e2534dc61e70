import { render, waitFor } from '@testing-library/react-native';

import { KeepAwake } from './KeepAwake';

// As Expo's Android module behaves: the flag is set only for the first tag, and nothing works without a window.
const mockPhone = { window: { awake: false }, tags: new Set(), refusals: 0 };
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync(tag) {
    if (mockPhone.tags.size === 0) mockPhone.window.awake = true;
    mockPhone.tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    if (!mockPhone.window) throw new Error(`No window, ${++mockPhone.refusals} times.`);
    if (mockPhone.tags.delete(tag) && mockPhone.tags.size === 0) mockPhone.window.awake = false;
  },
}));

test('the screen stays awake again after Android has closed the window and kept the app', async () => {
  const first = render(<KeepAwake />);
  await waitFor(() => expect(mockPhone.window.awake).toBe(true));
  mockPhone.window = null;
  first.unmount();
  await waitFor(() => expect(mockPhone.refusals).toBe(1));

  mockPhone.window = { awake: false };
  const second = render(<KeepAwake />);
  await waitFor(() => expect(mockPhone.window.awake).toBe(true));
  second.unmount();
  await waitFor(() => expect(mockPhone.window.awake).toBe(false));
});
