const API_URL = '/admin/api';

const NETWORK_ERROR_MESSAGE = 'Ritma couldn’t be reached. Check your connection and try again.';

function describeFailure(request) {
  if (request.status === 413) return 'That file is larger than the server accepts.';
  return request.response?.message ?? 'Something went wrong on the server. Try again.';
}

// Uses XMLHttpRequest because fetch reports no upload progress.
function sendRequest(method, path, { body, csrfToken, onProgress, signal } = {}) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, `${API_URL}${path}`);
    request.responseType = 'json';
    if (csrfToken) request.setRequestHeader('X-CSRF-Token', csrfToken);
    request.upload.onprogress = (event) => onProgress?.((100 * event.loaded) / event.total);
    request.onload = () =>
      request.status < 300
        ? resolve(request.response)
        : reject(new Error(describeFailure(request)));
    request.onerror = () => reject(new Error(NETWORK_ERROR_MESSAGE));
    request.onabort = () => reject(new DOMException('The upload was cancelled.', 'AbortError'));
    signal?.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

export function isAbortError(error) {
  return error.name === 'AbortError';
}

export function fetchJson(path, options) {
  return sendRequest('GET', path, options);
}

/** Rejects if the session has ended. The token changes when the editor signs in again. */
export async function fetchCsrfToken() {
  return (await fetchJson('/session')).csrfToken;
}

export async function sendMutation(method, path, options = {}) {
  return sendRequest(method, path, { ...options, csrfToken: await fetchCsrfToken() });
}
