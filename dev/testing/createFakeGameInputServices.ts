import { useEffect, useImperativeHandle } from 'react';
import type {
  CameraPreviewProps,
  GameInput,
  GameInputServices,
} from '../../src/services/GameInputServices';

export type FakeGameInputServices = jest.MockedObjectDeep<GameInputServices> & {
  /** Delivers `input` as the system's share sheet would. */
  emitShare: (input: GameInput) => void;
};

function FakeCameraPreview({ ref, onReady }: CameraPreviewProps): null {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///camera.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

/** Every permission is granted and every picker succeeds; files and the clipboard are empty. */
export function createFakeGameInputServices(): FakeGameInputServices {
  const shareListeners = new Set<(input: GameInput) => void>();
  const services = jest.mocked<GameInputServices>({
    files: {
      pickFile: jest.fn(async () => 'file:///games.pgn'),
      getByteCount: jest.fn(async () => 0),
      readBytes: jest.fn(async () => new Uint8Array()),
    },
    camera: {
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
      Preview: FakeCameraPreview,
    },
    photos: {
      requestPermission: jest.fn(async () => true),
      pickPhoto: jest.fn(async () => 'file:///library.jpg'),
      shrinkPhoto: jest.fn(async () => ({ uri: 'file:///shrunk.jpg', width: 1500, height: 2000 })),
    },
    readClipboardText: jest.fn(async () => ''),
    openSystemSettings: jest.fn(async () => undefined),
    subscribeToShares: jest.fn((onShare) => {
      shareListeners.add(onShare);
      return () => shareListeners.delete(onShare);
    }),
  });
  return {
    ...services,
    emitShare: (input) => shareListeners.forEach((listener) => listener(input)),
  };
}
