type Watch = (listener: (value: boolean) => void) => () => void;

/** The moments at which syncing is worth a try. Each returns a way to stop watching. */
export interface Network {
  /** Calls back with the present state too. */
  watchConnected: Watch;
  watchForeground: Watch;
}
