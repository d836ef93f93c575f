import { useState } from 'react';
import type { ScanResponse } from '../../../contract/scan';
import { useServices } from '../../context/ServicesContext';
import { useLatestTask } from '../../hooks/useLatestTask';
import type { Photo } from '../../services/GameInputServices';
import type { SaveOutcome } from '../../store/saveExternalGame';

export interface PreparedPhoto extends Photo {
  jpeg: Uint8Array<ArrayBuffer>;
}

export type UploadState =
  | { phase: 'preparing' | 'reading'; uri: string }
  | {
      phase: 'failed';
      uri: string | null;
      reason: 'unavailable' | 'noScoresheet' | 'unreadablePhoto';
    };

type ScanState =
  | { phase: 'capturing' }
  | UploadState
  | { phase: 'reviewing'; photo: PreparedPhoto; response: ScanResponse }
  | { phase: 'saved'; outcome: SaveOutcome };

interface ScoresheetScan {
  state: ScanState;
  scanPhoto: (uri: string) => void;
  reportPickerFailure: () => void;
  showSavedGame: (outcome: SaveOutcome) => void;
  restartScan: () => void;
}

export function useScanScoresheet(): ScoresheetScan {
  const { api, files, photos } = useServices();
  const [state, setState] = useState<ScanState>({ phase: 'capturing' });
  const { startTask, cancelTask } = useLatestTask();

  async function uploadPhoto(uri: string, onPrepared: () => void): Promise<ScanState> {
    const shrunkPhoto = await photos.shrinkPhoto(uri);
    const photo = { ...shrunkPhoto, jpeg: await files.readBytes(shrunkPhoto.uri) };
    onPrepared();
    const result = await api.scanScoresheet(photo.jpeg, []);
    if (result.status === 'unavailable') {
      return { phase: 'failed', uri, reason: 'unavailable' };
    }
    if (result.status === 'rejected' && result.code !== 'noScoresheet') {
      return { phase: 'failed', uri, reason: 'unreadablePhoto' };
    }
    return result.status === 'ok' && result.value.moves.length > 0
      ? { phase: 'reviewing', photo, response: result.value }
      : { phase: 'failed', uri, reason: 'noScoresheet' };
  }

  function scanPhoto(uri: string): void {
    const signal = startTask();
    const updateState = (nextState: ScanState): void => {
      if (!signal.aborted) {
        setState(nextState);
      }
    };
    updateState({ phase: 'preparing', uri });
    uploadPhoto(uri, () => updateState({ phase: 'reading', uri })).then(updateState, () =>
      updateState({ phase: 'failed', uri, reason: 'unreadablePhoto' }),
    );
  }

  return {
    state,
    scanPhoto,
    reportPickerFailure: () => setState({ phase: 'failed', uri: null, reason: 'unreadablePhoto' }),
    showSavedGame: (outcome) => setState({ phase: 'saved', outcome }),
    restartScan: () => {
      cancelTask();
      setState({ phase: 'capturing' });
    },
  };
}
