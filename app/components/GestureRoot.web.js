// A browser needs no root for gestures, and so loads their library only with a map or a sheet.
export { View as GestureRoot } from 'react-native';
