import { createAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  createApi,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';

import type { Language } from '../i18n/language';
import type { Services } from '../services/types';
import { getErrorResponse, isTransientError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The store's extra argument. It lets this layer read state without importing any module. */
export interface ApiContext {
  services: Services;
  getLanguage: () => Language;
  getToken: (endpointName: string) => string | null;
}

/** The server answered with a status below 500. */
export const serverResponded = createAction<{ clockOffsetMs: number | null }>(
  'api/serverResponded',
);

/** A request timed out, could not be sent, or was answered with a 5xx status. */
export const serverUnreachable = createAction('api/serverUnreachable');

/** The server no longer accepts the bearer token in the payload. */
export const tokenRejected = createAction<string>('api/tokenRejected');

function calculateClockOffsetMs(response: Response | undefined): number | null {
  const dateHeader = response?.headers.get('date');
  return dateHeader ? Date.parse(dateHeader) - Date.now() : null;
}

const baseQuery: BaseQueryFn<FetchArgs, unknown, FetchBaseQueryError> = async (
  args,
  queryApi,
  extraOptions,
) => {
  const { services, getLanguage, getToken } = queryApi.extra as ApiContext;
  const token = getToken(queryApi.endpoint);
  const sendRequest = fetchBaseQuery({
    baseUrl: services.http.baseUrl,
    fetchFn: (request) => services.http.fetch(request as Request),
    timeout: REQUEST_TIMEOUT_MS,
    prepareHeaders(headers) {
      headers.set('accept-language', getLanguage());
      if (token) headers.set('authorization', `Bearer ${token}`);
    },
  });

  const result = await sendRequest(args, queryApi, extraOptions);
  const errorCode = getErrorResponse(result.error)?.code;
  // An SMTP outage is a 503 from a server that is otherwise working.
  if (result.error && isTransientError(result.error) && errorCode !== 'email_unavailable') {
    queryApi.dispatch(serverUnreachable());
  } else {
    queryApi.dispatch(
      serverResponded({ clockOffsetMs: calculateClockOffsetMs(result.meta?.response) }),
    );
  }
  if (token && errorCode === 'unauthorized') queryApi.dispatch(tokenRejected(token));
  return result;
};

export const baseApi = createApi({
  baseQuery,
  // A screen that is opened again shows its previous data at once and refreshes it.
  keepUnusedDataFor: 30 * 60,
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});
