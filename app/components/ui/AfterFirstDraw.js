import { useDeferredValue } from 'react';

/** What can follow a moment later, so that the rest is on screen and usable first. */
export const AfterFirstDraw = ({ children }) => (useDeferredValue(true, false) ? children : null);
