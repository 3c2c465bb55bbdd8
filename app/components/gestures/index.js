export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { DrawnMap, Sheet } from './views';
