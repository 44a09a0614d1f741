import { File } from 'expo-file-system';
import ImagePicker from 'react-native-image-crop-picker';

export type PhotoSource = 'back' | 'front' | 'library';
export type PickedPhoto = { uri: string; file: Blob } | 'denied' | 'cancelled';

/** Always a JPEG, since the server cannot read an iPhone's HEIC. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  const options = {
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: 2_000,
    compressImageMaxHeight: 2_000,
    compressImageQuality: 0.85,
    useFrontCamera: source === 'front',
  } as const;
  try {
    const { path } = await (source === 'library' ? ImagePicker.openPicker(options) : ImagePicker.openCamera(options));
    const uri = path.startsWith('/') ? `file://${path}` : path;
    return { uri, file: new File(uri) };
  } catch (error) {
    const { code = '' } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return 'cancelled';
    if (code.endsWith('_PERMISSION')) return 'denied';
    throw error;
  }
}
