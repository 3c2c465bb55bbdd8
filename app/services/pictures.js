import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const LONGEST_SIDE = 2000;

/** Lets the person choose a photo. Gives a form part to upload, or null if they chose none. */
export async function choosePicture() {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  if (!assets) return null;

  // Phones hand over photos at sizes that are slow to send.
  const [{ uri, width, height }] = assets;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await edit.renderAsync();
  // As JPEG, a logo would lose its transparent ground before the server could choose one.
  const format = /\.(png|webp|gif)$/i.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;
  const saved = await image.saveAsync({ format, compress: 0.85 });
  return { uri: saved.uri, name: `picture.${format}`, type: `image/${format}` };
}
