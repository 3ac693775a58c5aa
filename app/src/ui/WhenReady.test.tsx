import { act, renderAsync, screen } from '@testing-library/react-native';
import { use } from 'react';
import { Text } from 'react-native';
import { WhenReady } from './WhenReady';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Mounts a screen that has its data beside one that suspends, and passes the timeout. */
async function renderPastTimeout() {
  let resolveQuery;
  const query = new Promise((resolve) => (resolveQuery = resolve));
  const SlowScreen = () => <Text>{use(query)}</Text>;
  await renderAsync(
    <>
      <WhenReady>
        <SlowScreen />
      </WhenReady>
      <WhenReady>
        <Text>Settings</Text>
      </WhenReady>
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { resolveQuery };
}

test('a suspended screen stops blocking another screen after the timeout', async () => {
  await renderPastTimeout();

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('a screen whose data arrives after the timeout is shown', async () => {
  const { resolveQuery } = await renderPastTimeout();

  await act(async () => resolveQuery('Today'));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
