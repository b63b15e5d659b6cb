/** A phone has the app's code and keeps its storage. Only a browser needs asking. */
export interface OfflineStart {
  /** Has the app's files kept on the device, and says when a newer release has taken their place. */
  keepFiles(onNewRelease: (reload: () => void) => void): () => void;
  /** Asks that stored data not be cleared when the device runs low on space. */
  keepStorage(): void;
}

export const offlineStart: OfflineStart = {
  keepFiles: () => () => undefined,
  keepStorage: () => undefined,
};
