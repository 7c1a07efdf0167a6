/** A phone app carries its own code, so it opens offline without one. */
export function registerServiceWorker(): void {}
