import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ErrorResponse } from './generated';

const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
}) satisfies z.ZodType<ErrorResponse>;

const queryErrorSchema = z
  .object({
    status: z.number().optional().catch(undefined),
    // Holds the HTTP status when the body was not JSON.
    originalStatus: z.number().optional(),
    data: errorResponseSchema.optional().catch(undefined),
  })
  .catch({});

export function getErrorStatus(error: unknown): number | undefined {
  const { status, originalStatus } = queryErrorSchema.parse(error);
  return status ?? originalStatus;
}

/** Returns the server's error body, or undefined if the failure has none. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  return queryErrorSchema.parse(error).data;
}

/** True unless the server refused the request with a 4xx status. */
export function isTransientError(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status === undefined || status < 400 || status >= 500;
}

/** Returns the server's localised message, or a generic one for a failure without a body. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  const fallbackKey = getErrorStatus(error) ? 'common.unexpectedError' : 'common.connectionError';
  return getErrorResponse(error)?.message ?? t(fallbackKey);
}
