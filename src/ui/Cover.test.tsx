import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform, Text } from 'react-native';

import { onSystemScreen } from '../platform/systemScreen';
import { Cover } from './Cover';

test('on iOS covers present no view controller, and step aside for a system screen until it ends', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(
    <Cover aria-label="Sheet">
      <Text>Vantage point</Text>
    </Cover>,
  );
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  const title = screen.getByText('Vantage point');

  let fail;
  await act(
    async () => void onSystemScreen(() => new Promise((_, reject) => (fail = reject))).catch(() => undefined),
  );
  expect(title).not.toBeVisible();
  await act(async () => fail(new Error('No picker.')));
  expect(title).toBeVisible();
});
