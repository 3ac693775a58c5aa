import { createContext, use } from 'react';

export const TopInSightContext = createContext(true);

/** False once the screen's first card has scrolled away. */
export const useIsTopInSight = () => use(TopInSightContext);
