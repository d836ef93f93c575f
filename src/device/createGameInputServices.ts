import { Camera } from 'expo-camera';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { GameInputServices } from '../services/GameInputServices';
import { CameraPreview } from './CameraPreview';
import { shrinkPhoto } from './shrinkPhoto';
import { subscribeToShares } from './subscribeToShares';

export function createGameInputServices(): GameInputServices {
  return {
    files: {
      // Providers disagree on the MIME type of PGN, so the picker offers every file.
      pickFile: async () => (await getDocumentAsync()).assets?.[0].uri ?? null,
      getByteCount: async (uri) => new File(uri).size,
      readBytes: async (uri) => new File(uri).bytes(),
    },
    camera: {
      hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
      requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
      Preview: CameraPreview,
    },
    photos: {
      requestPermission: async () => (await requestMediaLibraryPermissionsAsync()).granted,
      pickPhoto: async () => (await launchImageLibraryAsync()).assets?.[0].uri ?? null,
      shrinkPhoto,
    },
    readClipboardText: () => getStringAsync(),
    openSystemSettings: openSettings,
    subscribeToShares,
  };
}
