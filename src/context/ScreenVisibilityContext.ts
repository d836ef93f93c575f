import { createContext } from 'react';

/** False while another screen or the parental gate covers the enclosing screen. */
export const ScreenVisibilityContext = createContext(true);
