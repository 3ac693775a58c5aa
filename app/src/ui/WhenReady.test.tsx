import { act, renderAsync, screen } from '@testing-library/react-native';
import { use } from 'react';
import { Text } from 'react-native';
import { WhenReady } from './WhenReady';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advancePastTimeout = () => act(() => jest.advanceTimersByTimeAsync(3000));

/** "Today" suspends until `resolveQuery` is called. "Settings" needs no data. */
function createScreens() {
  let resolve;
  const query = new Promise((resolvePromise) => (resolve = resolvePromise));
  const TodayScreen = () => <Text>{use(query)}</Text>;
  const Screens = ({ isTodayPaused = false }) => (
    <>
      <WhenReady isPaused={isTodayPaused}>
        <TodayScreen />
      </WhenReady>
      <WhenReady>
        <Text>Settings</Text>
      </WhenReady>
    </>
  );
  return { Screens, resolveQuery: () => act(async () => resolve('Today')) };
}

test('a suspended screen stops blocking another screen after the timeout', async () => {
  const { Screens } = createScreens();
  await renderAsync(<Screens />);

  await advancePastTimeout();

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('a screen whose data arrives after the timeout is shown', async () => {
  const { Screens, resolveQuery } = createScreens();
  await renderAsync(<Screens />);
  await advancePastTimeout();

  await resolveQuery();

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('pausing a suspended screen unblocks another screen at once', async () => {
  const { Screens } = createScreens();
  await renderAsync(<Screens />);
  expect(screen.queryByText('Settings')).toBeNull();

  await screen.rerenderAsync(<Screens isTodayPaused />);

  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

test('a paused screen mounts when it is resumed', async () => {
  const { Screens, resolveQuery } = createScreens();
  await renderAsync(<Screens isTodayPaused />);
  await resolveQuery();
  expect(screen.queryByText('Today')).toBeNull();

  await screen.rerenderAsync(<Screens />);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('a mounted screen stays mounted when it is paused', async () => {
  const { Screens, resolveQuery } = createScreens();
  await renderAsync(<Screens />);
  await resolveQuery();

  await screen.rerenderAsync(<Screens isTodayPaused />);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
