import type { ReactNode } from 'react';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { CameraUnavailableView } from './CameraUnavailableView';
import { usePhotoSource } from './usePhotoSource';
import { Viewfinder } from './Viewfinder';

interface CaptureViewProps {
  onPhoto: (uri: string) => void;
  onPickerFailure: () => void;
}

export function CaptureView({ onPhoto, onPickerFailure }: CaptureViewProps): ReactNode {
  const isScreenActive = useIsScreenActive();
  const photoSource = usePhotoSource(onPhoto, onPickerFailure);

  if (photoSource.cameraStatus === 'denied' || photoSource.cameraStatus === 'failed') {
    return <CameraUnavailableView {...photoSource} />;
  }
  // Unmounting stops the camera in the background and behind the gate.
  return isScreenActive && <Viewfinder {...photoSource} onPhoto={onPhoto} />;
}
