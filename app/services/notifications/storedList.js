import AsyncStorage from '@react-native-async-storage/async-storage';

/** A list on the device, which a background task sees as well as the open app. */
export function storedList(key) {
  let turn = Promise.resolve();
  return {
    /** Saves what `change(list)` resolves to. Changes take turns, so none undoes another. */
    update(change) {
      const run = async () => {
        const list = JSON.parse(await AsyncStorage.getItem(key)) ?? [];
        await AsyncStorage.setItem(key, JSON.stringify(await change(list)));
      };
      return (turn = turn.then(run, run));
    },
  };
}
