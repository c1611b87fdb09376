import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import {
  buildRouteUrl,
  ERROR_STATUSES,
  type ErrorBody,
  type ResponseOf,
  type RouteDefinition,
  type RouteInput,
} from '@diwan/contract';

import { getSession, saveSession } from '../store';
import { ApiError } from './ApiError';

interface RequestInput {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const REQUEST_TIMEOUT_MS = 20_000;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, allowAbsoluteUrls: false });

export function getAuthorizationHeaders(token = getSession()?.token): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | undefined>(error)) return error;
  const data = error.response?.data;
  // A download receives its JSON error as bytes.
  const isJsonBytes =
    data instanceof ArrayBuffer && String(error.response?.headers['content-type']).includes('json');
  const body: ErrorBody | undefined = isJsonBytes
    ? JSON.parse(new TextDecoder().decode(data))
    : data;
  // A proxy or a captive portal answers in its own format.
  return new ApiError(
    body?.code && body.code in ERROR_STATUSES ? body : { code: 'NETWORK', message: error.message },
  );
}

/** Rejects with an `ApiError`. */
export async function sendRequest<Result>(request: AxiosRequestConfig): Promise<Result> {
  const token = getSession()?.token;
  try {
    const response = await httpClient.request<Result>({
      ...request,
      headers: { ...getAuthorizationHeaders(token), ...request.headers },
    });
    return response.data;
  } catch (requestError) {
    const error = convertToApiError(requestError);
    const isSessionInvalid = error instanceof ApiError && error.code === 'UNAUTHENTICATED';
    if (isSessionInvalid && token === getSession()?.token) await saveSession(null);
    throw error;
  }
}

/** `callApi` for generic code, whose caller has checked the types. */
export function requestRoute<Result>(
  route: RouteDefinition,
  input: RequestInput = {},
  options?: AxiosRequestConfig,
): Promise<Result> {
  return sendRequest({
    method: route.method,
    url: buildRouteUrl(route, input),
    data: input.body,
    // Without a body, axios would declare a form, which the server refuses.
    headers: input.body === undefined ? { 'Content-Type': false } : undefined,
    ...options,
  });
}

/** Calls `route` of the contract. Rejects with an `ApiError`. */
export function callApi<Route extends RouteDefinition>(
  route: Route,
  ...[input, options]: keyof RouteInput<Route> extends never
    ? [input?: RouteInput<Route>, options?: AxiosRequestConfig]
    : [input: RouteInput<Route>, options?: AxiosRequestConfig]
): Promise<ResponseOf<Route>> {
  return requestRoute(route, input, options);
}
