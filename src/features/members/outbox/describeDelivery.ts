import { ApiRefusalError } from '../../../api/apiErrors';
import type { IconName } from '../../../components/Icon';
import { describeRefusal } from '../../../i18n/describeError';
import { i18n } from '../../../i18n/i18n';
import type { ColorName } from '../../../theme/colors';
import type { OutboxItem } from '../schemas';

interface DeliveryDescription {
  label: string;
  icon: IconName;
  color: ColorName;
  hasFailed: boolean;
}

/** `lastError` is the outbox's latest temporary failure, which also delays every later item. */
export function describeDelivery(
  { refusal }: OutboxItem,
  isOnline: boolean,
  lastError: unknown,
): DeliveryDescription {
  if (refusal) {
    const reason = describeRefusal(refusal);
    return {
      label: i18n.t('members:outbox.refused', { reason }),
      icon: 'alert-circle-outline',
      color: 'danger',
      hasFailed: true,
    };
  }
  if (lastError) {
    const reason =
      lastError instanceof ApiRefusalError
        ? ` ${describeRefusal(lastError)}`
        : '';
    return {
      label: i18n.t('members:outbox.failed') + reason,
      icon: 'time-outline',
      color: 'web',
      hasFailed: true,
    };
  }
  return {
    label: i18n.t(
      isOnline ? 'members:outbox.sending' : 'members:outbox.waiting',
    ),
    icon: 'time-outline',
    color: 'textMuted',
    hasFailed: false,
  };
}
