// react-native-maps cannot even be imported in a browser.
export const SystemMap = null;
