const { sharp } = global.outside;

/** The photo library's picker, and the editor, which works on real pixels. */
export function photoModules({ files, ...device }) {
  function keep(name, bytes) {
    const uri = `file:///cache/${files.size}-${name}`;
    files.set(uri, bytes);
    return uri;
  }

  async function launchImageLibraryAsync() {
    const photo = device.photosToPick.shift();
    if (!photo) return { canceled: true, assets: null };
    const { width, height, format } = await sharp(photo).metadata();
    const uri = keep(`photo.${format}`, photo);
    return { canceled: false, assets: [{ uri, width, height, type: 'image' }] };
  }

  function manipulate(uri) {
    const picture = sharp(files.get(uri));
    const saveAsync = async ({ format }) => ({
      uri: keep(`edited.${format}`, await picture.toFormat(format).toBuffer()),
    });
    const context = {
      resize: ({ width, height }) => picture.resize(width, height) && context,
      renderAsync: async () => ({ saveAsync }),
    };
    return context;
  }

  return { ExponentImagePicker: { launchImageLibraryAsync }, ExpoImageManipulator: { manipulate } };
}
