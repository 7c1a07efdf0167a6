/** New values, and the switch of one root key that makes them count. */
export interface Commit {
  /** Under keys that the stored root does not refer to. */
  add: [key: string, value: string][];
  root: { key: string; expected: string | null; value: string };
  /** Keys that the new root no longer refers to. */
  drop: string[];
}

/** The device's key-value storage. */
export interface Disk {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** Resolves to false, having changed nothing, where another tab has moved the root. */
  commit(commit: Commit): Promise<boolean>;
  remove(keys: readonly string[]): Promise<void>;
  /** Calls back when another tab has committed. Only the web has tabs. */
  watch?(listener: () => void): () => void;
}
