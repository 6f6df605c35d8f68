import { Refusal } from '@advice/shared/errors.js';
import { AxiosError } from 'axios';
import { api } from '../../Src/apiClient';

/** The reply that the server gives for a refusal. */
export function refusal(code, details) {
  const error = new Refusal(code, details);
  return { status: error.status, body: { error: error.toJSON() } };
}

/** Gives up when the request says to, as axios's own adapters do. */
function inTime(reply, { timeout }) {
  let timer;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, timeout, TIMED_OUT)));
  return Promise.race([reply, late]).finally(() => clearTimeout(timer));
}

/**
 * Answers the real client's requests. `handler({ method, path, query, body, token })` returns
 * `{ status?, body?, headers? }`. Returns the list of requests made from now on.
 */
export function answerWith(handler) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    const { status = 200, body, headers = {}, failure } = await inTime(handler(request), config);
    if (failure) throw new AxiosError(failure, failure, config);
    const response = { status, data: body, headers, config };
    if (status >= 400) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
  return requests;
}

/** Replies that never come, as axios reports them. */
export const TIMED_OUT = { failure: AxiosError.ECONNABORTED };
export const UNREACHABLE = { failure: AxiosError.ERR_NETWORK };
