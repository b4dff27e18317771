import { AxiosError, isAxiosError } from 'axios';

import type { ErrorBody } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n/i18n';
import { serverErrors as spanishServerErrors } from '@/locales/es/server-errors';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the API's error body, or undefined if the response did not come from the API. */
export function getErrorBody(error: unknown): ErrorBody | undefined {
  const body = isAxiosError<ErrorBody | undefined>(error) ? error.response?.data : undefined;
  return body?.code && body.message ? body : undefined;
}

/** Returns true if the request got no response, because of a timeout or a connection failure. */
export function isNetworkError(error: unknown): error is AxiosError {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns text for the user. The server's messages are English, and are translated by code. */
export function getErrorMessage(error: unknown): string {
  if (isNetworkError(error)) {
    return i18n.t(error.code === AxiosError.ECONNABORTED ? 'common.timeout' : 'common.unreachable');
  }
  const body = getErrorBody(error);
  if (!body) return i18n.t('common.unexpectedError');
  if (i18n.language !== 'es') return body.message;
  return spanishServerErrors[body.code] ?? i18n.t('common.unexpectedError');
}
