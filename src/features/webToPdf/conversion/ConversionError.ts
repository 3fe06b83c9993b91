import { i18n } from '../../../i18n/i18n';
import type { PageLoadFailure } from '../../../services/webTypes';
import { StorageWriteError } from '../../../storage/errors';

export type FailureReason =
  | 'loadTimeout'
  | 'unreachable'
  | 'notFound'
  | 'accessDenied'
  | 'httpError'
  | 'notWebPage'
  | 'emptyPage'
  | 'pageTooLarge'
  | 'renderFailed'
  | 'storageFull';

export class ConversionError extends Error {
  override name = 'ConversionError';

  constructor(
    readonly reason: FailureReason,
    readonly statusCode?: number,
  ) {
    super(`Conversion to PDF failed with reason "${reason}"`);
  }
}

const HTTP_STATUS_REASONS: Record<number, FailureReason> = {
  401: 'accessDenied',
  403: 'accessDenied',
  404: 'notFound',
  410: 'notFound',
};

export function createLoadError(failure: PageLoadFailure): ConversionError {
  switch (failure.type) {
    case 'network':
      return new ConversionError('unreachable');
    case 'crash':
      return new ConversionError('pageTooLarge');
    case 'http':
      return new ConversionError(
        HTTP_STATUS_REASONS[failure.statusCode] ?? 'httpError',
        failure.statusCode,
      );
  }
}

/** Returns the words that the user sees for any error that `createPdf` throws. */
export function describeConversionError(error: unknown): string {
  if (error instanceof ConversionError) {
    return i18n.t(`webToPdf:errors.${error.reason}`, {
      statusCode: error.statusCode,
    });
  }
  return error instanceof StorageWriteError
    ? i18n.t('webToPdf:errors.storageFull')
    : i18n.t('webToPdf:errors.renderFailed');
}
