/** Only the web app has anywhere to lead. */
export const OpenInApp = () => null;
