/** Where crashes and non-fatal errors go. Either call may fail; the caller drops failures. */
export interface CrashReporter {
  identify(userId: string): Promise<void>;
  record(error: Error): Promise<void>;
}
