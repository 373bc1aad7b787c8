// The REST client. Every failure but a cancellation leaves it as a Refusal.
import { isErrorCode, Refusal, SECOND, type WireError } from '@hereabouts/common';
import axios, { isAxiosError, isCancel, type AxiosInstance } from 'axios';

export type Api = AxiosInstance;

export function createApi(
  serverUrl: string,
  token: string,
  onRefusal?: (refusal: Refusal) => void,
): Api {
  const api = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    headers: bearerHeader(token),
    timeout: 15 * SECOND,
  });
  api.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError<{ error?: WireError } | null>(error)) throw error;
    const { response } = error;
    if (isCancel(error)) throw error;

    const refusal = refusalFor(response?.status, response?.data?.error?.code);
    onRefusal?.(refusal);
    throw refusal;
  });
  return api;
}

export function bearerHeader(token: string) {
  return { Authorization: `Bearer ${token}` };
}

export function isOutage(error: unknown): boolean {
  return error instanceof Refusal && error.code === 'unavailable';
}

// A reply without one of our codes comes from a proxy or a captive portal.
function refusalFor(status: number | undefined, code: unknown): Refusal {
  if (isErrorCode(code)) return new Refusal(code);
  if (status === 401) return new Refusal('unauthorized');
  return new Refusal(status === 413 ? 'payload_too_large' : 'unavailable');
}
