import { act, renderHook, screen } from '@testing-library/react-native';
import { createTheme, ThemeContext } from '../theme';
import { ToastHost, ToastOutlet, useToast } from './Toast';

const Wrapper = ({ children }) => (
  <ThemeContext value={createTheme('light', 1)}>
    <ToastHost>
      {children}
      <ToastOutlet position={{ bottom: 0 }} />
    </ToastHost>
  </ThemeContext>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast disappears after its timeout', () => {
  const showToast = renderHook(useToast, { wrapper: Wrapper }).result.current;
  act(() => showToast({ message: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast survives the previous toast’s timeout firing before the next render', () => {
  const showToast = renderHook(useToast, { wrapper: Wrapper }).result.current;
  act(() => showToast({ message: 'Saved' }));

  act(() => {
    showToast({ message: 'Deleted' });
    jest.advanceTimersByTime(4000);
  });

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});
