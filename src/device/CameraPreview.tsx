import { CameraView } from 'expo-camera';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraPreviewProps } from '../services/GameInputServices';

export function CameraPreview({ ref, onReady, onError }: CameraPreviewProps): ReactElement {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraView.current) {
        throw new Error('takePhoto requires a mounted CameraView');
      }
      return (await cameraView.current.takePictureAsync()).uri;
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing='back'
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
