import { i18n } from '../../i18n/i18n';
import type { ConnectRequest } from './schemas';

export function getOtherNickname({ otherMember }: ConnectRequest): string {
  return otherMember?.nickname ?? i18n.t('connect:thread.formerMember');
}
