import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useServices } from '../services/ServicesContext';
import { GUTTER } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Stack';
import { getAccessibilityActionProps } from './SwipeRow';
import { Touchable } from './Touchable';
import { useAppendedItemLayout } from './useAppendedItemLayout';

export interface ReorderableCard {
  id: string;
  caption: string;
  title: string;
  /** Usually an `IconTile`. */
  startContent: ReactNode;
  endContent?: ReactNode;
  onPress(): void;
}

interface ReorderableCardsProps {
  cards: ReorderableCard[];
  onMove(fromIndex: number, toIndex: number): void;
  header?: ReactNode;
  emptyState?: ReactNode;
}

/** An editor's cards, which fill a `Screen` and are reordered by dragging a handle. Not virtualised. */
export function ReorderableCards({
  cards,
  onMove,
  header,
  emptyState,
}: ReorderableCardsProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { contentPadding } = useScreenLayout(GUTTER);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const handleGridLayout = useAppendedItemLayout(cards, () =>
    scrollRef.current?.scrollToEnd(),
  );

  function renderCard(card: ReorderableCard, index: number): ReactNode {
    const moveActions = [
      { label: t('moveUp'), toIndex: index - 1 },
      { label: t('moveDown'), toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < cards.length)
      .map(({ label, toIndex }) => ({
        label,
        onPress: () => onMove(index, toIndex),
      }));
    return (
      <Card style={styles.card}>
        <Touchable
          {...getAccessibilityActionProps(moveActions)}
          onPress={card.onPress}
          style={styles.cardContent}
        >
          {card.startContent}
          <Column isExpanded>
            <AppText variant="metadata" color="textMuted" numberOfLines={1}>
              {card.caption}
            </AppText>
            <AppText numberOfLines={2}>{card.title}</AppText>
          </Column>
          {card.endContent}
        </Touchable>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-two-outline" color="textMuted" />
          </View>
        </Sortable.Handle>
      </Card>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {header}
      {cards.length === 0 ? (
        emptyState
      ) : (
        <View onLayout={handleGridLayout}>
          <Sortable.Grid
            customHandle
            data={cards}
            renderItem={({ item, index }) => renderCard(item, index)}
            rowGap={10}
            overDrag="vertical"
            activeItemScale={1.03}
            dragActivationDelay={0}
            scrollableRef={scrollRef}
            onDragStart={() => haptics.triggerLightImpact()}
            onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
          />
        </View>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  cardContent: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
    paddingStart: 14,
  },
  handle: { paddingVertical: 20, paddingHorizontal: 14 },
});
