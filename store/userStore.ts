import { combineReducers, configureStore, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Api } from '@/services/api';
import type { Device } from '@/services/device';
import { Saver } from '@/services/storage/saver';
import type { SavedState } from '@/services/storage/state';
import { pushed, rejectionsRetried, writesFound, writeWithdrawn, written } from './events';
import { keepMerchantsRead } from './merchantKeeper';
import { readingsReducer } from './merchantReadings';
import { followOtherTabs } from './otherTabs';
import { savedReducer } from './savedReducer';
import { saveEnded, statusAt, statusReducer } from './status';
import { Syncer } from './syncer';
import type { AppStore, RootState, Tools } from './types';
import { visitFollower } from './visitFollower';
import { visitReducer } from './visitReducer';

/** One user's store. Another user gets another, so a late answer can never reach the wrong one. */
export interface UserStore {
  store: AppStore;
  /** Stops syncing, and resolves once the last change is in storage. Nothing is written after. */
  close(): Promise<void>;
}

const rootReducer = combineReducers({
  saved: savedReducer,
  status: statusReducer,
  visit: visitReducer,
  readings: readingsReducer,
});
const needsSending = isAnyOf(written, writesFound, writeWithdrawn, rejectionsRetried);

/** Takes a state that has loaded: after a failed read there is no store, so nothing can overwrite. */
export async function openUserStore(
  device: Device,
  api: Api,
  userId: string,
  loaded: SavedState,
): Promise<UserStore> {
  const saver = new Saver(device.storage, userId, loaded);
  async function save(saved: SavedState): Promise<void> {
    const hasFailed = await saver.save(saved).then(
      () => false,
      () => true,
    );
    if (hasFailed !== store.getState().status.isSavingBroken)
      store.dispatch(saveEnded({ hasFailed }));
  }
  /** redux-persist offers each state once, and the user may have freed space since. */
  async function retryFailedSave(): Promise<void> {
    const { saved, status } = store.getState();
    if (status.isSavingBroken) await save(saved);
  }
  const engine = {
    getItem: async () => ({ saved: loaded }),
    removeItem: async () => undefined,
    setItem: (_key: string, { saved = loaded }: Partial<RootState>) => save(saved),
  };

  const followUp: Middleware<object, RootState> = () => (next) => (action) => {
    const result = next(action);
    if (needsSending(action)) syncer.soon();
    // Left alone, redux-persist would wait for a timer, and a kill in between would lose the write.
    if (needsSending(action) || pushed.match(action)) void persistor.flush();
    return result;
  };

  let isClosed = false;
  const tools: Tools = {
    device,
    api,
    sync: () => syncer.now(),
    saveBundle: (writes) =>
      isClosed ? Promise.reject(new Error('The store is closed')) : saver.saveBundle(writes),
  };
  // Unserialized, the engine is handed the state itself and can write only what changed.
  const asObjects = { serialize: false, deserialize: false };
  const reduxStore = configureStore({
    reducer: persistReducer<RootState>(
      { key: userId, storage: engine, whitelist: ['saved'], timeout: 0, ...asObjects },
      rootReducer,
    ),
    preloadedState: { status: statusAt(device.now()) } as never,
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: tools },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(visitFollower)
        .concat(followUp),
  });
  const store: AppStore = reduxStore;
  const syncer = new Syncer(store, api, device);
  let persistor!: Persistor;
  await new Promise<void>((resolve) => (persistor = persistStore(reduxStore, null, resolve)));

  // A kill may have come between storing a write and storing its record.
  if (loaded.queue.length > 0) store.dispatch(writesFound(loaded.queue));

  const stopListening = [
    device.events.onWake(() => {
      void retryFailedSave();
      void syncer.now();
    }),
    followOtherTabs(store, device, userId),
    await keepMerchantsRead(store, device, userId),
  ];
  void syncer.now();

  return {
    store,
    async close() {
      isClosed = true;
      syncer.stop();
      for (const stop of stopListening) stop();
      persistor.pause();
      await persistor.flush();
      await retryFailedSave();
      await saver.idle();
    },
  };
}
