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

  // iPhones hand over HEIC, which the server cannot read, at sizes that are slow to send.
  const [{ uri, width, height }] = assets;
  const edit = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONGEST_SIDE) {
    edit.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await edit.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  return { uri: jpeg.uri, name: 'picture.jpg', type: 'image/jpeg' };
}
