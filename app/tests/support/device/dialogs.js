/** The browser sheet. `device.inBrowser(url)` plays the person, and gives the address they end at. */
export const browserModule = (device, { emit }) =>
  device.platform === 'ios'
    ? {
        openAuthSessionAsync: async (url) => ({
          type: 'success',
          url: await device.inBrowser(url),
        }),
      }
    : {
        // On Android the answer comes as a link, like any other.
        async openBrowserAsync(url) {
          device.inBrowser(url).then((end) => emit('url', { url: end }));
          return { type: 'opened' };
        },
      };

/** Android's date and time dialogs, each answering with the next of `device.datesToPick`. */
export function pickerModules({ datesToPick }) {
  const picker = (action) => ({
    open: async () => ({ action, timestamp: datesToPick.shift().getTime(), utcOffset: 0 }),
  });
  return { RNCDatePicker: picker('dateSetAction'), RNCTimePicker: picker('timeSetAction') };
}
