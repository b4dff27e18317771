import { isAxiosError } from 'axios';
import { millisecondsInSecond } from 'date-fns/constants';

/** Returns the delay in the `Retry-After` header of a failed request, or 0 if it has none. */
export function getRetryAfterMs(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
  return seconds > 0 ? seconds * millisecondsInSecond : 0;
}
