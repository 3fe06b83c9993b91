import { ApiRefusalError, isConnectionError } from '../api/apiErrors';
import { RecordTooLargeError, StorageWriteError } from '../storage/errors';
import { UserFacingError } from '../utils/UserFacingError';
import { i18n } from './i18n';

/** Returns the words that the user sees for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) {
    return error.message;
  }
  if (error instanceof ApiRefusalError) {
    return describeRefusal(error);
  }
  if (isConnectionError(error)) {
    return i18n.t('errors.noConnection');
  }
  if (error instanceof StorageWriteError) {
    return i18n.t('errors.saveFailed');
  }
  if (error instanceof RecordTooLargeError) {
    return i18n.t('errors.recordTooLarge');
  }
  return i18n.t('errors.unexpected');
}

/** The server writes its messages in English, so the other languages translate the code. */
export function describeRefusal({
  code,
  message,
}: Pick<ApiRefusalError, 'code' | 'message'>): string {
  return i18n.resolvedLanguage === 'en'
    ? message
    : i18n.t(`refusals:${code}`, { defaultValue: message });
}
