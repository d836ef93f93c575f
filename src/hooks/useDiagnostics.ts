import type { DiagnosticEvent } from '../../contract/diagnostics';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { useStableCallback } from './useStableCallback';

/** Returns a function that reports an event unless diagnostics are switched off. */
export function useDiagnostics(): (event: DiagnosticEvent) => void {
  const { api, deviceModel } = useServices();
  const { diagnosticsEnabled, installId } = useAppSelector(selectSettings);
  return useStableCallback((event: DiagnosticEvent) => {
    if (diagnosticsEnabled && installId) {
      void api.sendDiagnostics({ installId, event, deviceModel });
    }
  });
}
