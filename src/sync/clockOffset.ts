/** The times of one request. `requestTime` and `responseTime` are by the device's clock. */
interface RoundTrip {
  requestTime: number;
  serverTime: number;
  responseTime: number;
}

/**
 * Returns the server's clock minus the device's: of the offsets that the round trip allows, the one
 * nearest to `previousOffsetMs`. A round trip can last hours if the app is suspended during it.
 */
export function estimateClockOffsetMs(
  previousOffsetMs: number,
  { requestTime, serverTime, responseTime }: RoundTrip,
): number {
  const minOffsetMs = serverTime - responseTime;
  const maxOffsetMs = serverTime - requestTime;
  return Math.max(minOffsetMs, Math.min(previousOffsetMs, maxOffsetMs));
}
