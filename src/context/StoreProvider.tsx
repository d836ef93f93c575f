import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import { RetryScreen } from '../components/layout/RetryScreen';
import { SplashView } from '../components/layout/SplashView';
import { createAppStore, type AppStore } from '../store/createAppStore';
import { loadStoredData } from '../store/loadStoredData';
import { appBackgrounded } from '../store/sessionSlice';
import { useServices } from './ServicesContext';

interface StoreProviderProps {
  children: ReactNode;
}

type LaunchState =
  | { status: 'loading' | 'slowRead' | 'readFailure' }
  | { status: 'ready'; store: AppStore };

const SLOW_READ_MS = 8000;

/** Renders `children` once the stored data has been read. No store exists, so nothing is written, before then. */
export function StoreProvider({ children }: StoreProviderProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrentAttempt = true;
    const slowReadTimer = setTimeout(() => setLaunch({ status: 'slowRead' }), SLOW_READ_MS);
    async function openStore(): Promise<void> {
      const storedData = await loadStoredData(services.storage).catch(() => null);
      clearTimeout(slowReadTimer);
      if (isCurrentAttempt) {
        setLaunch(
          storedData
            ? { status: 'ready', store: await createAppStore(services, storedData) }
            : { status: 'readFailure' },
        );
      }
    }
    void openStore();
    return () => {
      isCurrentAttempt = false;
      clearTimeout(slowReadTimer);
    };
  }, [attemptCount, services]);

  useEffect(
    () =>
      services.foreground.subscribe(() => {
        if (launch.status === 'ready') {
          // redux-persist writes on a timer, and timers stop in the background.
          void launch.store.flushWrites();
          if (!services.foreground.isActive()) {
            launch.store.dispatch(appBackgrounded());
          }
        }
      }),
    [launch, services],
  );

  function retryLaunch(): void {
    setLaunch({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  switch (launch.status) {
    case 'ready':
      return <Provider store={launch.store}>{children}</Provider>;
    case 'loading':
      return <SplashView />;
    default:
      return (
        <RetryScreen
          title={t(`common.${launch.status}.title`)}
          message={t(`common.${launch.status}.message`)}
          onRetry={retryLaunch}
        />
      );
  }
}
