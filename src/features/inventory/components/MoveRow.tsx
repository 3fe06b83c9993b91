import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import type { SwipeAction } from '../../../components/SwipeRow';
import { useToast } from '../../../components/ToastProvider';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatTimestamp } from '../../../i18n/formatters';
import { useAppStore } from '../../../storage/StoresContext';
import { createInventoryStore } from '../inventoryStore';
import { getMoveLabel, joinDetails } from '../labels';
import type { StockMove } from '../schemas';
import { getSignedQuantity } from '../stockRules';
import { MOVE_ICONS } from './moveIcons';

const UNDO_ICON = 'arrow-undo-outline';
const MOVE_TONES = { in: 'neutral', out: 'work', adjust: 'web' } as const;

export function MoveRow({ move }: { move: StockMove }): ReactNode {
  const { t } = useTranslation('inventory');
  const { showToast } = useToast();
  const undoMove = useAppStore(createInventoryStore, state => state.undoMove);
  const undoAction = useAsyncAction(async () => {
    await undoMove(move);
    showToast(t('move.undone'));
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kind, status, qty, balance, createdAt, note } = move;
  const isCancelled = status === 'undone' || status === 'reversal';
  const changeText = t(
    getSignedQuantity(move) > 0 ? 'formats.increase' : 'formats.decrease',
    { qty },
  );
  const details = joinDetails([formatTimestamp(createdAt), note]);
  const actions: SwipeAction[] | undefined =
    status === 'regular'
      ? [
          {
            label: t('move.undo'),
            icon: UNDO_ICON,
            color: 'primary',
            onPress: undoAction.run,
          },
        ]
      : undefined;
  return (
    <>
      <ListRow
        title={getMoveLabel(move)}
        subtitle={details}
        startContent={
          <IconTile
            icon={status === 'reversal' ? UNDO_ICON : MOVE_ICONS[kind]}
            tone={isCancelled ? 'neutral' : MOVE_TONES[kind]}
          />
        }
        endContent={
          <View style={styles.amounts}>
            <AppText
              variant="bodyStrong"
              color={isCancelled ? 'textMuted' : 'text'}
            >
              {changeText}
            </AppText>
            <AppText variant="metadata" color="textMuted">
              {t('move.balance', { balance })}
            </AppText>
          </View>
        }
        swipeActions={actions}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={joinDetails([getMoveLabel(move), changeText])}
          description={details}
          options={actions ?? []}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ amounts: { alignItems: 'flex-end' } });
