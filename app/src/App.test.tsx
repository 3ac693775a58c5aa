import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { bootPhone } from '../../test/support/bootPhone';
import { App } from './App';

const PHONE = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
const PATIENCE = { timeout: 30_000 };

test('a newcomer gets from onboarding to their first steps on Today', async () => {
  const { engine, errors } = await bootPhone({ profile: null });
  const shell = {
    locale: () => ({ languageTags: ['en-GB'], regionCode: 'GB', uses24HourClock: true }),
    hideSplash: jest.fn(),
    haptic: jest.fn(),
  };
  const user = userEvent.setup();
  const press = async (name, role = 'button') =>
    user.press(await screen.findByRole(role, { name }, PATIENCE));
  const type = async (label, text) =>
    user.paste(await screen.findByLabelText(label, {}, PATIENCE), text);

  await renderAsync(
    <SafeAreaProvider initialMetrics={PHONE}>
      <App openEngine={async () => engine} shell={shell} />
    </SafeAreaProvider>,
  );
  await press('Use locally');
  await press('Male', 'radio');
  await type('Date of birth, Day', '1');
  await type('Date of birth, Month', '4');
  await type('Date of birth, Year', '1990');
  await type('Height, cm', '180');
  await press('Get started');
  await press('Add entry');
  await press('Steps');
  await type('Steps', '10,000');
  await press('Save');

  expect(await screen.findByText(/7\.47\skm/, {}, PATIENCE)).toBeOnTheScreen();
  expect(await screen.findByText('Pip is thriving', {}, PATIENCE)).toBeOnTheScreen();
  expect(shell.hideSplash).toHaveBeenCalled();
  expect(shell.haptic).toHaveBeenCalledWith('success');
  expect(errors).toEqual([]);
});
