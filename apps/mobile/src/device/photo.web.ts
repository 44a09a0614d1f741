import { CameraType, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoSource, PickedPhoto } from './photo';

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  const { assets } = await (source === 'library'
    ? launchImageLibraryAsync()
    : launchCameraAsync({ cameraType: source === 'front' ? CameraType.front : CameraType.back }));
  const [photo] = assets ?? [];
  return photo?.file ? { uri: photo.uri, file: photo.file } : 'cancelled';
}
