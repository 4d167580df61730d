import { createContext } from 'react';

/** False inside a closed sheet that stays mounted. Clocks and announcements pause there. */
export const OnScreenContext = createContext(true);
