/** Hands exported archives to the user. */
export interface Archives {
  /** Takes in the response's body, and gives back a way to offer it. */
  receive(name: string, response: Response): Promise<() => Promise<void>>;
  /** Removes the copies that earlier exports left in the app's own storage. */
  clear(): void;
}
