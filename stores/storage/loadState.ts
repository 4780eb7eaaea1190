export interface LoadState {
  status: "loading" | "ready" | "failed";
  /** The number of stored records that failed validation. */
  unreadableCount: number;
  /** Reads the storage unless that has already succeeded. Never rejects: a failure sets `status`. */
  load: () => Promise<void>;
}

interface LoadStateOptions {
  getState: () => LoadState;
  setState: (state: Partial<LoadState>) => void;
  /** Copies the stored records into the store. */
  readStorage: () => Promise<void>;
}

/** Creates the loading part of a persisted store. Concurrent `load` calls share one read. */
export function createLoadState({ getState, setState, readStorage }: LoadStateOptions): LoadState {
  let pendingLoad: Promise<void> | null = null;

  function finishLoad(status: LoadState["status"]): void {
    pendingLoad = null;
    setState({ status });
  }

  return {
    status: "loading",
    unreadableCount: 0,
    load: async () => {
      if (getState().status === "ready") return;
      pendingLoad ??= readStorage().then(
        () => finishLoad("ready"),
        () => finishLoad("failed"),
      );
      await pendingLoad;
    },
  };
}

/** Resolves once the store holds its stored data, so that no write can replace data that was never read. */
export async function waitUntilLoaded(getState: () => LoadState): Promise<void> {
  await getState().load();
  if (getState().status !== "ready") throw new Error('status must be "ready" before a write; received "failed"');
}
