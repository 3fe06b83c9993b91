import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppStore } from '../../../storage/StoresContext';
import { getCardAppearance } from '../cardAppearance';
import { useChatHost } from '../ChatHostContext';
import { getCardChange, type RecordChange, type ReplyCard } from '../engine';
import { createReplyStore } from '../replyStore';
import { createThreadStore } from '../threadStore';

/** Opens the record that a reply is about, and offers Undo if the reply changed it. */
export function RecordCard({ card }: { card: ReplyCard }): ReactNode {
  const { t } = useTranslation('chat');
  const { openCard } = useChatHost();
  const change = getCardChange(card);
  const isUndone = useAppStore(
    createThreadStore,
    ({ thread }) =>
      change !== undefined &&
      thread.conversationState.commands.undoneChangeIds.includes(change.id),
  );
  const canUndo = change && !isUndone;
  const { icon, tone, title, details } = getCardAppearance(card);
  const subtitle = isUndone
    ? t('cards.undone')
    : details.filter(Boolean).join(' · ');
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openCard(card)} style={styles.record}>
        <IconTile
          icon={isUndone ? 'arrow-undo-outline' : icon}
          tone={isUndone ? 'neutral' : tone}
        />
        <Column isExpanded>
          <AppText color={isUndone ? 'textMuted' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted">
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {!canUndo && (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </Touchable>
      {canUndo && <UndoButton change={change} recordTitle={title} />}
    </Card>
  );
}

function UndoButton({
  change,
  recordTitle,
}: {
  change: RecordChange;
  recordTitle: string;
}): ReactNode {
  const { t } = useTranslation();
  const { tools } = useChatHost();
  const undoChange = useAppStore(createReplyStore, state => state.undoChange);
  const undoAction = useAsyncAction(() => undoChange(change, tools));
  return (
    <Touchable
      accessibilityHint={recordTitle}
      disabled={undoAction.isPending}
      onPress={() => undoAction.run()}
      style={styles.undo}
    >
      <AppText variant="labelStrong">{t('undo')}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: 8 },
  record: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
  undo: { justifyContent: 'center', paddingStart: 4, paddingEnd: 16 },
});
