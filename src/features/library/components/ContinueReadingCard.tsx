import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContinueCard } from '../../../components/ContinueCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { GUTTER } from '../../../theme/layout';
import { getBook } from '../content/catalog';
import type { CollectionId } from '../content/contentTypes';
import { calculateChapterProgress, formatLocation } from '../content/locations';
import { useCollectionPosition } from '../hooks/usePosition';
import { openReader } from '../openReader';

/** Renders nothing until a chapter of `collection` has been opened. */
export function ContinueReadingCard({
  collection,
}: {
  collection: CollectionId;
}): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const position = useCollectionPosition(collection);
  if (!position) {
    return null;
  }
  const { bookId, chapter } = position;
  const isScripture = collection === 'bible' || collection === 'quran';
  return (
    <View style={styles.container}>
      <ContinueCard
        sourceTitle={
          isScripture ? t(`collections.${collection}`) : getBook(bookId).title
        }
        title={formatLocation(position)}
        progress={calculateChapterProgress(position)}
        onPress={() => openReader(navigation, { bookId, chapter })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
