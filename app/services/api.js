import { MINUTE_MS } from '@activity-group-events/core/time.js';
import axios from 'axios';
import { API_URL } from '../config';
import { noteServerTime } from '../stores/clock';
import { markRefused, useSessionStore } from '../stores/session';
import { newId } from '../utils/ids';
import { recheckConnectivity } from './connectivity';
import { i18n } from '../locales/i18n';

const TIMEOUT_MS = 15_000;

const http = axios.create({
  baseURL: API_URL,
  timeout: TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

/** `status` is 0 when the server gave no answer. */
const failure = (status, code, body) =>
  Object.assign(new Error(i18n.t(`errors.${code}`)), { code }, body, { status });

/** Whether the server may or may not have acted, so that trying again makes sense. */
export const isUncertain = (error) => error.status === 0 || error.status >= 500;

async function request(config, { token = useSessionStore.getState().token, ...options } = {}) {
  const sentAt = Date.now();
  const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
  const reply = await http.request({ ...config, ...options, headers }).catch((error) => {
    recheckConnectivity();
    throw failure(0, error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  });

  const serverTime = Number(reply.headers['x-server-time']);
  if (serverTime) noteServerTime(serverTime, sentAt);
  if (reply.status < 400) return reply.data;
  if (reply.status === 401) markRefused(token);
  // A proxy's error page has no message of ours. Only a picture can be too large for one.
  const code = reply.status === 413 ? 'too_large' : 'server';
  throw failure(reply.status, code, reply.data?.code ? reply.data : {});
}

// After this long, the same request is a new wish rather than a retry.
const RETRY_WITHIN_MS = 10 * MINUTE_MS;

/** The submissions that have had no definite answer, so that a retry is known as one. */
const openSubmissions = new Map();

async function post(url, data = {}, params) {
  const submission = JSON.stringify([url, data, params]);
  const last = openSubmissions.get(submission);
  const key = Date.now() - last?.sentAt < RETRY_WITHIN_MS ? last.key : newId();
  openSubmissions.set(submission, { key, sentAt: Date.now() });
  const headers = { 'Idempotency-Key': key };
  try {
    const created = await request({ method: 'post', url, data, params, headers });
    openSubmissions.delete(submission);
    return created;
  } catch (error) {
    if (!isUncertain(error)) openSubmissions.delete(submission);
    throw error;
  }
}

export const api = {
  get: (url, params, options) => request({ method: 'get', url, params }, options),
  post,
  postAs: (token, url) => request({ method: 'post', url, data: {} }, { token }),
  put: (url, data = {}, params) => request({ method: 'put', url, data, params }),
  patch: (url, data, params) => request({ method: 'patch', url, data, params }),
  delete: (url, params, data) => request({ method: 'delete', url, params, data }),
  upload: (data) => request({ method: 'post', url: '/uploads', data, timeout: 4 * TIMEOUT_MS }),
};
