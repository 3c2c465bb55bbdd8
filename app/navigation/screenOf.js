import * as firstScreens from './firstScreens';
import * as laterScreens from './laterScreens';

/** The component of a route. Its code runs only when it is asked for. */
export const screenOf = (name) => firstScreens[name] ?? laterScreens[name];
