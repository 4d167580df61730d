/** The random suffix keeps ids distinct when the clock is set back. */
export function createRecordId(now: number): string {
  return `${now.toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
}
