export const CODE_MINUTES = 10;
export const LINK_HOURS = 3;

/** The app's screen that the link in a sign-in mail opens. */
export const LINK_PATH = '/sign-in/link';
