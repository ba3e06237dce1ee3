import {
  errorStatus,
  Refusal,
  type ErrorBody,
  type ErrorCode,
} from '@meokjul/domain/errors';
import {
  pathOf,
  type Arguments,
  type Reply,
  type Route,
} from '@meokjul/domain/route';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

const TIMEOUT_MS = 20_000;

/** No answer came from our server, so the request may or may not have been carried out. */
export class Unreachable extends Error {}

export const isRefusal = (error: unknown, code: ErrorCode) =>
  error instanceof Refusal && error.code === code;

/** One request. It fails with a `Refusal` or with `Unreachable`. */
export type Send = <R extends Route>(
  route: R,
  args: Arguments<R>,
  config?: AxiosRequestConfig,
) => Promise<Reply<R>>;

export function createSend(
  serverUrl: string,
  headers?: Record<string, string>,
): Send {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    headers,
  });
  return async (route, { params, query, body }, config) => {
    try {
      const { data } = await http.request({
        method: route.method,
        url: pathOf(route, params),
        params: query,
        data: body ?? (route.method === 'POST' ? {} : undefined),
        ...config,
      });
      return data;
    } catch (error) {
      const refusal =
        isAxiosError<ErrorBody | undefined>(error) && error.response?.data;
      throw refusal && refusal.code in errorStatus
        ? new Refusal(refusal.code, refusal.fields, refusal.details)
        : new Unreachable();
    }
  };
}
