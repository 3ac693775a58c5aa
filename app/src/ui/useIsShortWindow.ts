import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 480;

/** True on a phone in landscape orientation. */
export const useIsShortWindow = () => useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
