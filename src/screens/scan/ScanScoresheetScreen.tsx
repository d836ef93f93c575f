import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SavedGameView } from '../../components/saveGame/SavedGameView';
import { CaptureView } from './capture/CaptureView';
import { ReviewView } from './review/ReviewView';
import { UploadView } from './UploadView';
import { useScanScoresheet } from './useScanScoresheet';

export function ScanScoresheetScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, scanPhoto, reportPickerFailure, showSavedGame, restartScan } = useScanScoresheet();

  switch (state.phase) {
    case 'capturing':
      return <CaptureView onPhoto={scanPhoto} onPickerFailure={reportPickerFailure} />;
    case 'preparing':
    case 'reading':
    case 'failed':
      return <UploadView state={state} onRetry={scanPhoto} onRestart={restartScan} />;
    case 'reviewing':
      return (
        <ReviewView
          photo={state.photo}
          response={state.response}
          onSaved={showSavedGame}
          onDiscard={restartScan}
        />
      );
    case 'saved':
      return (
        <SavedGameView
          title={t('scan.title')}
          outcome={state.outcome}
          restartLabel={t('scan.scanAnother')}
          onRestart={restartScan}
        />
      );
  }
}
