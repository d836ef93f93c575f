import { configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { StoreServices } from '../services/StoreServices';
import { historyLoaded } from './historySlice';
import { PERSIST_KEY, STORAGE_VERSION, storedStateSchema, type StoredData } from './loadStoredData';
import { rootReducer, type AppDispatch, type RootState } from './rootReducer';
import { writeFailureChanged } from './sessionSlice';
import { selectSettings, settingsChanged } from './settingsSlice';

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Writes pending changes at once, and repeats the last write if it failed. */
  flushWrites: () => Promise<void>;
};

export async function createAppStore(
  services: StoreServices,
  storedData: StoredData,
): Promise<AppStore> {
  let failedWrite: { key: string; value: string } | null = null;

  async function writeState(key: string, value: string): Promise<void> {
    try {
      await services.storage.setItem(key, value);
      failedWrite = null;
    } catch {
      failedWrite = { key, value };
    }
    store.dispatch(writeFailureChanged(failedWrite !== null));
  }

  const store = configureStore({
    reducer: persistReducer(
      {
        key: PERSIST_KEY,
        version: STORAGE_VERSION,
        whitelist: Object.keys(storedStateSchema.shape),
        storage: { ...services.storage, setItem: writeState },
        getStoredState: () => Promise.resolve(storedData.state),
        timeout: 0,
      },
      rootReducer,
    ),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole state, history index included, on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const createdPersistor = persistStore(store, null, () => resolve(createdPersistor));
  });

  store.dispatch(historyLoaded(storedData.gameEntries));
  if (selectSettings(store.getState()).installId === null) {
    store.dispatch(settingsChanged({ installId: services.createUuid() }));
  }

  async function flushWrites(): Promise<void> {
    await persistor.flush();
    if (failedWrite) {
      await writeState(failedWrite.key, failedWrite.value);
    }
  }

  return { ...store, flushWrites };
}
