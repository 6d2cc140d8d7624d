import { Platform } from 'react-native';

const PHOTO_NAME = 'photo.jpg';
const PHOTO_TYPE = 'image/jpeg';

/** The multipart file part for a local photo. */
export async function createPhotoPart(uri: string): Promise<Blob> {
  if (Platform.OS === 'web') {
    const response = await fetch(uri);
    return new File([await response.blob()], PHOTO_NAME, { type: PHOTO_TYPE });
  }
  // React Native's XMLHttpRequest streams the file at `uri`. The DOM types lack this part shape.
  return { uri, name: PHOTO_NAME, type: PHOTO_TYPE } as unknown as Blob;
}
