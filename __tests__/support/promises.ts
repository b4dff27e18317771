/** Returns a promise that never settles, to simulate a request or transfer in progress. */
export function createPendingPromise() {
  return new Promise<never>(() => {});
}
