/** Reports a failure of background work that the user cannot act on. */
export function logError(error: unknown): void {
  console.error(error);
}
