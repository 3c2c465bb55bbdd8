/** The page brings its own fonts, while the app's code is still on its way. */
export const useFontsReady = () => true;
