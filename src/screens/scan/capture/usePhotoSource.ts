import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useSystemDialog } from '../../../hooks/useSystemDialog';

export interface PhotoSource {
  cameraStatus: 'requesting' | 'granted' | 'denied' | 'failed';
  isLibraryDenied: boolean;
  pickPhoto: () => void;
  reportCameraFailure: () => void;
}

/** Asks for the camera once, and checks again on each return, which may be from Settings. */
export function usePhotoSource(
  onPhoto: (uri: string) => void,
  onPickerFailure: () => void,
): PhotoSource {
  const { camera, photos } = useServices();
  const isScreenActive = useIsScreenActive();
  const openSystemDialog = useSystemDialog();
  const [cameraStatus, setCameraStatus] = useState<PhotoSource['cameraStatus']>('requesting');
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const hasRequestedCamera = useRef(false);

  const updateCameraStatus = useStableCallback(() => {
    const permission = hasRequestedCamera.current
      ? camera.hasPermission()
      : openSystemDialog(camera.requestPermission);
    hasRequestedCamera.current = true;
    permission.then(
      (isGranted) => setCameraStatus(isGranted ? 'granted' : 'denied'),
      () => setCameraStatus('failed'),
    );
  });

  useEffect(() => {
    if (isScreenActive) {
      updateCameraStatus();
    }
  }, [isScreenActive, updateCameraStatus]);

  async function openLibrary(): Promise<void> {
    const isGranted = await photos.requestPermission();
    setIsLibraryDenied(!isGranted);
    const uri = isGranted ? await photos.pickPhoto() : null;
    if (uri) {
      onPhoto(uri);
    }
  }

  return {
    cameraStatus,
    isLibraryDenied,
    pickPhoto: () => openSystemDialog(openLibrary).catch(onPickerFailure),
    reportCameraFailure: () => setCameraStatus('failed'),
  };
}
