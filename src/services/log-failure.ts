/** Logs the failure of a device `operation` that the app continues without. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
