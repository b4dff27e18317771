import axios, { AxiosError, type AxiosResponse } from 'axios';

import { getErrorStatus } from '@/lib/api/errors';
import { client } from '@/lib/api/generated/client.gen';

export const REQUEST_TIMEOUT_MS = 10_000;

export const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

type ApiOptions = {
  apiUrl: string;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
};

/** A captive portal answers 200 with its own page, which must not count as the API's success. */
function rejectHtmlResponse(response: AxiosResponse): AxiosResponse {
  if (String(response.headers['content-type']).startsWith('text/html')) {
    throw new AxiosError('Expected JSON but received HTML.', AxiosError.ERR_NETWORK);
  }
  return response;
}

export function configureApi({ apiUrl, getToken, onUnauthorized }: ApiOptions): void {
  client.setConfig({ axios: http, baseURL: apiUrl, auth: getToken });
  http.interceptors.response.clear();
  http.interceptors.response.use(rejectHtmlResponse, (error: AxiosError) => {
    // A late response to a previous session's request must not end the current session.
    const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
    if (getErrorStatus(error) === 401 && usedCurrentToken) onUnauthorized();
    throw error;
  });
}
