import { CompanionScreen } from './CompanionScreen';

export const companionRoutes = { Companion: CompanionScreen };
