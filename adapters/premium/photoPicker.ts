import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import type { PhotoPicker } from '../../types/dependencies/premium';
import type { ScanPhoto } from '../../types/scan';
import { ScanError } from '../../utils/ScanError';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'] };
const MAX_SIDE_PIXELS = 3200;

/**
 * Writes an upright JPEG of bounded size. The recognizer scales its boxes by the stored pixels on
 * iOS, so they would not match a photo that is rotated only by its EXIF orientation.
 */
const toPhoto = async ({ assets }: ImagePickerResult): Promise<ScanPhoto | null> => {
  const asset = assets?.[0];
  if (!asset) return null;
  const context = ImageManipulator.manipulate(asset.uri);
  const scale = MAX_SIDE_PIXELS / Math.max(asset.width, asset.height);
  if (scale < 1) context.resize({ width: Math.round(asset.width * scale) });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 });
  const { name, size } = new File(uri);
  return { format: 'photo', file: { uri, name, byteLength: size }, width, height };
};

export const photoPicker: PhotoPicker = {
  takePhoto: async () => {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) throw new ScanError('cameraDenied', `status=${status}`);
    return toPhoto(await launchCameraAsync(OPTIONS));
  },
  // The system's photo picker needs no permission.
  pickPhoto: async () => toPhoto(await launchImageLibraryAsync(OPTIONS)),
  openSettings: () => Linking.openSettings(),
};
