/** A native module's error is an `Error` when it rejects a call, and a plain object when it arrives as an event. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
