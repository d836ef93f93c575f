import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsForeground(): boolean {
  const { foreground } = useServices();
  return useSyncExternalStore(foreground.subscribe, foreground.isActive);
}
