import { reporter } from './reporter';

const dropFailure = () => undefined;

/** Tags later reports with the user's id, and nothing else about them. */
export function identifyUser(userId: string | undefined): void {
  reporter.identify(userId ?? '').catch(dropFailure);
}

export function reportError(error: unknown): void {
  reporter.record(error instanceof Error ? error : new Error(String(error))).catch(dropFailure);
}
