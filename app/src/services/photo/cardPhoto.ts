import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

export type CardPhoto = Pick<ImageResult, 'uri' | 'width' | 'height'>;

/** The reader looks no closer than this, and a smaller photo is sent sooner from a clubhouse. */
const LONG_SIDE = 1800;

async function shrunk(uri: string): Promise<CardPhoto> {
  const editing = ImageManipulator.manipulate(uri);
  const whole = await editing.renderAsync();
  const longSide = whole.width > whole.height ? 'width' : 'height';
  const image = whole[longSide] > LONG_SIDE ? await editing.resize({ [longSide]: LONG_SIDE }).renderAsync() : whole;
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
}

/** An upright JPEG with none of the original's metadata, or null if the golfer backs out. */
export async function getCardPhoto(source: PhotoSource): Promise<CardPhoto | 'denied' | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    const { assets } = await (source === 'camera' ? launchCameraAsync : launchImageLibraryAsync)();
    return assets?.[0] ? await shrunk(assets[0].uri) : null;
  } catch (cause) {
    throw new Error('That could not be opened as a photo. Try another.', { cause });
  }
}

export async function blobOf({ uri }: CardPhoto): Promise<Blob> {
  return (await fetch(uri)).blob();
}
