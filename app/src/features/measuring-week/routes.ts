import { EarlierWeekScreen, MeasuringWeekScreen } from './MeasuringWeekScreen';
import { SittingScreen } from './SittingScreen';

export const measuringWeekRoutes = {
  MeasuringWeek: MeasuringWeekScreen,
  EarlierMeasuringWeek: EarlierWeekScreen,
  Sitting: SittingScreen,
};
