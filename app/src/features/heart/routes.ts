import { HeartScreen } from './HeartScreen';

export const heartRoutes = { Heart: HeartScreen };
