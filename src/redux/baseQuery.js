import { createAction } from '@reduxjs/toolkit';
import { fetchBaseQuery } from '@reduxjs/toolkit/query';
import { APP_EDITION } from '#domain/users';
import { downloadFile, uploadFile } from '#src/utils/device/files';
import { getAuthHeaders } from '#src/utils/device/keychain';
import { getServerUrl } from '#src/utils/device/runtime/server';
import { codeOf, isConnectionError } from '#src/utils/errors';
import { connectionLost, connectionRestored, selectIsOnline } from './offline/connection';
import { selectUser } from './users/session';

/** @import { BaseQueryApi, FetchArgs } from '@reduxjs/toolkit/query' */
/** @import { Problem } from '#src/utils/errors' */
/** @import { Download, Upload } from '#src/utils/device/files' */
/** @import { CoreState } from './store' */

/**
 * @typedef {FetchArgs & { upload?: Upload, download?: Download }} ApiRequest
 * @typedef {{ data: unknown, error?: undefined } | { error: Problem, data?: undefined }} Outcome
 */

const TIMEOUT_MS = 15_000;
const PROXY_FAILURES = [502, 503, 504];

/**
 * The server answered 401 to the account that is signed in.
 * @type {import('@reduxjs/toolkit').ActionCreatorWithPayload<Problem>}
 */
export const sessionRefused = createAction('session/refused');

const fetchJson = fetchBaseQuery({ timeout: TIMEOUT_MS, responseHandler: 'text' });

/**
 * @param {number} status
 * @param {string} text
 * @returns {Outcome}
 */
function readReply(status, text) {
  let body;
  try {
    body = text ? JSON.parse(text) : null;
  } catch {
    // Not the portal speaking: a proxy's error page, or a Wi-Fi network's log-in page.
    return {
      error: status < 400 || PROXY_FAILURES.includes(status) ? { code: 'offline' } : { status, code: 'unknown' },
    };
  }
  if (status < 400) return { data: body };
  if (!body?.code && PROXY_FAILURES.includes(status)) return { error: { code: 'offline' } };
  const { code = 'unknown', fields, saved, current } = body ?? {};
  return { error: { status, code, fields, saved, current } };
}

/**
 * @param {ApiRequest} request
 * @param {BaseQueryApi} queryApi
 * @returns {Promise<Outcome>}
 */
async function send({ upload, download, ...request }, queryApi) {
  const url = getServerUrl() + request.url;
  const transfer =
    (upload && uploadFile(url, request.method === 'PUT' ? 'PUT' : 'POST', upload)) ||
    (download && downloadFile(url, download));
  if (transfer) {
    return transfer.then(
      ({ status, text }) => readReply(status, text),
      (failure) => ({ error: { code: codeOf(failure) === 'cannot_open_file' ? 'cannot_open_file' : 'offline' } }),
    );
  }

  const headers = { ...getAuthHeaders(), [APP_EDITION.header]: APP_EDITION.value };
  const { data, error, meta } = await fetchJson({ ...request, url, headers }, queryApi, {});
  if (!error) return readReply(meta?.response?.status ?? 200, String(data));
  if (typeof error.status === 'number') return readReply(error.status, String(error.data));
  return { error: { code: error.status === 'TIMEOUT_ERROR' ? 'timeout' : 'offline' } };
}

/**
 * Sends every request of the app, and learns from each whether the portal is reachable and the session still good.
 * @param {string | ApiRequest} request
 * @param {BaseQueryApi} queryApi
 * @returns {Promise<Outcome>}
 */
export async function baseQuery(request, queryApi) {
  const getState = /** @type {() => CoreState} */ (queryApi.getState);
  const senderId = selectUser(getState())?.id;
  const apiRequest = typeof request === 'string' ? { url: request } : request;
  const mayTakeEffect = (apiRequest.upload || (apiRequest.method ?? 'GET') !== 'GET') && selectIsOnline(getState());
  const outcome = await send(apiRequest, queryApi);
  if (queryApi.signal.aborted) return outcome;

  const isOnline = !isConnectionError(outcome.error);
  if (isOnline !== selectIsOnline(getState())) queryApi.dispatch(isOnline ? connectionRestored() : connectionLost());
  if (outcome.error?.status === 401 && senderId && senderId === selectUser(getState())?.id)
    queryApi.dispatch(sessionRefused(outcome.error));
  return mayTakeEffect && codeOf(outcome.error) === 'offline' ? { error: { code: 'unanswered' } } : outcome;
}
