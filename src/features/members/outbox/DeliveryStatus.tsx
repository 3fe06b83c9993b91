import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useConfirm } from '../../../components/useConfirm';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import type { StoreFactory } from '../../../storage/stores';
import { useAppStore } from '../../../storage/StoresContext';
import type { OutboxItem } from '../schemas';
import { describeDelivery } from './describeDelivery';
import type { Outbox } from './outboxStore';

interface DeliveryStatusProps<Item extends OutboxItem> {
  outboxFactory: StoreFactory<Outbox<Item>>;
  item: Item;
  /** What Copy puts on the clipboard. */
  text: string;
  alignment?: 'flex-start' | 'flex-end';
}

/** Says why an item has not been sent, and offers Retry, Copy and Discard. */
export function DeliveryStatus<Item extends OutboxItem>({
  outboxFactory,
  item,
  text,
  alignment = 'flex-start',
}: DeliveryStatusProps<Item>): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { lastError, sendingId, retryItem, discardItem } = useAppStore(
    outboxFactory,
    state => state,
  );
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const requestConfirmation = useConfirm();
  const retryAction = useAsyncAction(() => retryItem(item.id));
  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardItem(item);
    }
  });

  const { label, icon, color, hasFailed } = describeDelivery(
    item,
    isOnline,
    lastError,
  );
  const isSending = sendingId === item.id;
  return (
    <Row
      isWrapping
      style={{ columnGap: 10, rowGap: 6, justifyContent: alignment }}
    >
      <Row gap={4} style={styles.shrinking}>
        <Icon name={icon} size={15} color={color} />
        <AppText
          aria-live="polite"
          variant="caption"
          color={color}
          style={styles.shrinking}
        >
          {label}
        </AppText>
      </Row>
      {(hasFailed || !isOnline) && (
        <Row>
          {hasFailed && (
            <Button
              size="small"
              variant="secondary"
              label={t('common:retry')}
              isBusy={isSending}
              onPress={retryAction.run}
            />
          )}
          <IconButton
            icon="copy-outline"
            color="textMuted"
            label={t('common:copy')}
            onPress={() => copyText(text)}
          />
          <IconButton
            icon="trash-outline"
            color="textMuted"
            label={t('common:discard.confirm')}
            isDisabled={isSending}
            onPress={discardAction.run}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
