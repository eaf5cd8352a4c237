import type { ErrorBody } from './generated';

/** A request that failed without a refusal from the server, so a retry can succeed. */
export interface TransientError {
  code: 'timeout' | 'unreachable' | 'server_error';
}

export type ApiError = ErrorBody | TransientError;

/** The codes with which the server says that a slug leads to no event. */
export type UnavailableCode = 'event_not_found' | 'event_removed';

export function isRefusal(error: unknown): error is ErrorBody {
  return typeof error === 'object' && error !== null && 'code' in error && 'userMessage' in error;
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function getUnavailableCode(error: unknown): UnavailableCode | null {
  const codes: UnavailableCode[] = ['event_not_found', 'event_removed'];
  return codes.find((code) => hasErrorCode(error, code)) ?? null;
}
