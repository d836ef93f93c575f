import type { ComponentType, Ref } from 'react';

export type GameInput = { kind: 'text'; text: string } | { kind: 'file'; uri: string };

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Resolves to the photo's URI. */
  takePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  onError: () => void;
}

/** The ways in which a game played elsewhere enters the app. */
export interface GameInputServices {
  files: {
    /** Resolves to the file's URI, or to null when the user cancels. */
    pickFile: () => Promise<string | null>;
    getByteCount: (uri: string) => Promise<number>;
    readBytes: (uri: string) => Promise<Uint8Array<ArrayBuffer>>;
  };
  camera: {
    hasPermission: () => Promise<boolean>;
    requestPermission: () => Promise<boolean>;
    /** Fills its parent. */
    Preview: ComponentType<CameraPreviewProps>;
  };
  photos: {
    requestPermission: () => Promise<boolean>;
    /** Resolves to the photo's URI, or to null when the user cancels. */
    pickPhoto: () => Promise<string | null>;
    /** Writes an upright JPEG below the upload limit, without metadata. */
    shrinkPhoto: (uri: string) => Promise<Photo>;
  };
  readClipboardText: () => Promise<string>;
  openSystemSettings: () => Promise<void>;
  /** Also reports the share that launched the app. Returns the function that unsubscribes. */
  subscribeToShares: (onShare: (input: GameInput) => void) => () => void;
}
