import { createContext } from 'react';

/** True while the app is locked. A sheet floats above any cover, so it has to hide itself. */
export const Concealed = createContext(false);
