import {
  act,
  configure,
  renderAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { bootPhone } from '../../test/support/bootPhone';
import { FIRST_PAGE, pressure } from '../../test/support/entries';
import { App } from './App';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const WARNING_TITLE = 'This reading is very high';
const DISCARD_TITLE = 'Discard what you typed?';

configure({ asyncUtilTimeout: 120_000 });

const findHeading = (name) => screen.findByRole('heading', { name });
const pressControl = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));
const fillField = async (label, text) => userEvent.paste(await screen.findByLabelText(label), text);
const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const getStatusBarStyle = () => NativeModules.StatusBarManager.setStyle.mock.lastCall[0];

/** Returns the mocked shell that the app was given. */
async function renderApp({ engine }) {
  const shell = {
    locale: () => ({ languageTags: ['en-GB'], regionCode: 'GB', uses24HourClock: true }),
    getFontScale: () => 1,
    onFontScaleChange: () => jest.fn(),
    setColorScheme: jest.fn(),
    hideSplash: jest.fn(),
    haptic: jest.fn(),
    dial: jest.fn(),
  };
  await renderAsync(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App openEngine={async () => engine} shell={shell} />
    </SafeAreaProvider>,
  );
  return shell;
}

async function bootPhoneWithWarning() {
  const phone = await bootPhone();
  await phone.engine.heart.add(pressure(phone.moment('2027-03-10T17:59'), 185, 125));
  return phone;
}

test('a newcomer gets from onboarding to their first steps on Today', async () => {
  const phone = await bootPhone({ profile: null });
  const shell = await renderApp(phone);

  await pressControl('Use locally');
  await pressControl('Male', 'radio');
  await fillField('Date of birth, Day', '1');
  await fillField('Date of birth, Month', '4');
  await fillField('Date of birth, Year', '1990');
  await fillField('Height, cm', '180');
  await pressControl('Get started');
  await pressControl('Add entry');
  await pressControl('Steps');
  await fillField('Steps', '10,000');
  await pressControl('Save');

  expect(await screen.findByText(/7\.47\skm/)).toBeOnTheScreen();
  expect(await screen.findByText('Pip is thriving')).toBeOnTheScreen();
  expect(shell.hideSplash).toHaveBeenCalled();
  expect(shell.haptic).toHaveBeenCalledWith('success');
  expect(phone.errors).toEqual([]);
});

test('the status bar is light on the warning, and dark again after it', async () => {
  await renderApp(await bootPhoneWithWarning());
  await findHeading(WARNING_TITLE);
  await waitFor(() => expect(getStatusBarStyle()).toBe('light-content'));

  await pressControl('I have read this');

  await waitFor(() => expect(getStatusBarStyle()).toBe('dark-content'));
});

test('the warning says which number to dial when the phone cannot start the call', async () => {
  const shell = await renderApp(await bootPhoneWithWarning());
  shell.dial.mockRejectedValue(new Error('No app handles tel: URLs'));

  await pressControl('Call 112');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Dial 112 on a phone/);
  expect(shell.dial).toHaveBeenCalledWith('112');
  expect(await findHeading(WARNING_TITLE)).toBeOnTheScreen();
});

test('saving a reading keeps a value that changed after its sheet opened', async () => {
  const phone = await bootPhone();
  const { heart } = phone.engine;
  await heart.add(pressure(phone.moment('2027-03-10T08:00'), 116, 72));
  const [{ id }] = await heart.entries(FIRST_PAGE);
  await renderApp(phone);
  await pressControl(/^Heart/);
  await pressControl(/^116\/72/);
  await fillField('Pulse', '99');
  await act(() => heart.edit(id, { systolic: 166 }));

  await pressControl('Save');

  await waitFor(async () =>
    expect(await heart.entries(FIRST_PAGE)).toMatchObject([{ systolic: 166, pulse: 99 }]),
  );
});

test('the weekly review counts taps while a week is loading, up to the first entry', async () => {
  const phone = await bootPhone();
  const { heart, progress } = phone.engine;
  await heart.add(pressure(phone.moment('2027-02-09T08:00'), 120, 80));
  await renderApp(phone);
  await pressControl('Habits', 'tab');
  await pressControl(/^Weekly review/);
  await screen.findByText('1 Mar – 7 Mar');
  const { review } = progress;
  let finishLoading;
  const loading = new Promise((resolve) => (finishLoading = resolve));
  jest
    .spyOn(progress, 'review')
    .mockImplementation((weeksBack) => loading.then(() => review(weeksBack)));

  for (let tapIndex = 0; tapIndex < 4; tapIndex++) await pressControl('Earlier');
  finishLoading();

  expect(await screen.findByText('8 Feb – 14 Feb')).toBeOnTheScreen();
});

test('the calendar pages across New Year with arrows named in the app’s language', async () => {
  const phone = await bootPhone();
  await phone.engine.preferences.update({ language: 'de' });
  await renderApp(phone);
  await pressControl('Neuer Eintrag');
  await pressControl('Schritte');
  await pressControl('Datum, Heute');

  for (const name of ['2027, Jahr wählen', '2026', 'Dezember 2026', 'Nächster Monat', '5']) {
    await pressControl(name);
  }

  expect(await screen.findByRole('button', { name: /^Datum, Di.*5\.\sJan/ })).toBeOnTheScreen();
});

test('a chosen dark theme reaches the status bar and the system’s own controls', async () => {
  const phone = await bootPhone({ profile: null });
  await phone.engine.preferences.update({ theme: 'dark' });

  const shell = await renderApp(phone);

  await findHeading('Welcome');
  await waitFor(() => expect(getStatusBarStyle()).toBe('light-content'));
  expect(shell.setColorScheme).toHaveBeenLastCalledWith('dark');
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes the sheet in front, and leaves its screen open', async () => {
      await renderApp(await bootPhone());
      await pressControl(/^Activity/);
      await pressControl('Add steps');
      await screen.findByRole('button', { name: 'Save' });

      await pressBackButton();

      expect(await findHeading('Activity')).toBeOnTheScreen();
    });

    test('asks before it discards the input of a sheet', async () => {
      await renderApp(await bootPhone());
      await pressControl('Add entry');
      await pressControl('Steps');
      await fillField('Steps', '4000');

      await pressBackButton();

      expect(await findHeading(DISCARD_TITLE)).toBeOnTheScreen();
    });

    test('leaves a filled onboarding form only after the user agrees', async () => {
      await renderApp(await bootPhone({ profile: null }));
      await pressControl('Use locally');
      await fillField('Height, cm', '180');

      await pressBackButton();
      expect(await findHeading(DISCARD_TITLE)).toBeOnTheScreen();
      await pressControl('Discard');

      expect(await findHeading('Welcome')).toBeOnTheScreen();
    });

    test('closes neither the warning nor the sheet and screen beneath it', async () => {
      const phone = await bootPhoneWithWarning();
      // This notification opens the Heart screen and the form for a reading.
      phone.notifications.tapWhileClosed({ id: 'reminder', topic: { kind: 'measureAgain' } });
      await renderApp(phone);
      await screen.findByLabelText('Systolic', { includeHiddenElements: true });

      await pressBackButton();

      expect(await findHeading(WARNING_TITLE)).toBeOnTheScreen();
      await pressControl('I have read this');
      await pressControl('Close');
      expect(await findHeading('Heart')).toBeOnTheScreen();
    });
  });
}
