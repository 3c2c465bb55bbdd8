/** The answers of Expo's modules. iOS asks once; Android asks again after a first refusal. */
export function permission(device, name) {
  const state = device.permissions[name];
  const read = async () => ({
    status: state.status,
    granted: state.status === 'granted',
    canAskAgain: state.status !== 'denied' || (device.platform === 'android' && state.asked < 2),
    expires: 'never',
  });

  async function ask() {
    if (state.status !== 'granted' && (await read()).canAskAgain) {
      state.asked += 1;
      state.status = state.answer;
    }
    return read();
  }
  return { read, ask };
}
