import { BodyScreen } from './BodyScreen';

export const bodyRoutes = { Body: BodyScreen };
