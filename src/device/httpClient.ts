import { create as createAxios, type AxiosRequestConfig } from 'axios';

import type { HttpClient } from '@/src/services/HttpClient';

/**
 * Without `apiUrl`, every request fails as it does offline.
 *
 * It uses `fetch`, which Expo implements natively for bytes. React Native's `XMLHttpRequest`
 * would convert each binary body to and from base64 in a JavaScript loop.
 */
export function createHttpClient(apiUrl: string | undefined, fetchResource = fetch): HttpClient {
  // Null makes axios call `fetch` directly, not through React Native's polyfilled classes.
  const env = { fetch: fetchResource, Request: null, Response: null };
  const client = createAxios({
    baseURL: apiUrl,
    adapter: 'fetch',
    env: env as unknown as AxiosRequestConfig['env'],
    validateStatus: null,
  });
  return {
    async sendRequest({ timeoutMs, ...request }) {
      if (!apiUrl) throw new Error('apiUrl is not set: see EXPO_PUBLIC_API_URL');
      return client.request({ ...request, timeout: timeoutMs });
    },
  };
}
