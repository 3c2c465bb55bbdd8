// Functions, so that Reanimated is not started for a sheet that is still closed.
export const bottomSheet = () => require('@gorhom/bottom-sheet');
export const gestureHandler = () => require('react-native-gesture-handler');
