import { i18n } from '../../i18n/i18n';
import type { StockMove } from './schemas';

export function getMoveLabel({ kind, status }: StockMove): string {
  const kindLabel = i18n.t(`inventory:kinds.${kind}`);
  return status === 'regular'
    ? kindLabel
    : i18n.t(`inventory:statuses.${status}`, { kind: kindLabel });
}

/** Joins the non-empty `details` into one line. */
export function joinDetails(details: string[]): string {
  return details.filter(Boolean).join(i18n.t('inventory:formats.separator'));
}
