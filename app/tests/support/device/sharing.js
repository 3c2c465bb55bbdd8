/** The app's cache folder, and Expo's sheet for files. What it is handed lands in `device.shared`. */
export function fileModules({ files, shared }) {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
  }

  class FileSystemFile extends Entry {
    create({ overwrite } = {}) {
      if (files.has(this.uri) && !overwrite) throw new Error('The file already exists');
      files.set(this.uri, Buffer.alloc(0));
    }
    write(text) {
      files.set(this.uri, Buffer.from(text));
    }
  }

  return {
    FileSystem: { cacheDirectory: 'file:///cache/', FileSystemDirectory: Entry, FileSystemFile },
    ExpoSharing: {
      shareAsync: async (uri, options) =>
        void shared.push({ uri, ...options, text: `${files.get(uri)}` }),
    },
  };
}

/** React Native's sheet for text, under Android's name and iOS's. */
export const textSheetModules = ({ shared }) => ({
  ShareModule: { share: async (content) => void shared.push(content) },
  ActionSheetManager: {
    showShareActionSheetWithOptions(content, _failed, closed) {
      shared.push(content);
      closed(true);
    },
  },
});
