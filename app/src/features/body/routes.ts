import { BodyScreen } from './BodyScreen';
import { CompositionScreen } from './CompositionScreen';
import { WeightTableScreen } from './WeightTable';

export const bodyRoutes = {
  Body: BodyScreen,
  Composition: CompositionScreen,
  WeightTable: WeightTableScreen,
};
