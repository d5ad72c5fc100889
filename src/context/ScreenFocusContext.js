import { createContext } from 'react';

/** False inside a stack screen that another screen covers. Unlike `useIsFocused`, it works outside the navigator. */
export const ScreenFocusContext = createContext(true);
