import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatRelativeDay } from '../../../i18n/formatters';
import { MIN_TARGET_SIZE } from '../../../theme/layout';
import { getBook } from '../content/catalog';
import { quotePassage } from '../content/passages';
import { usePreferences } from '../hooks/usePreferences';
import { joinDetails } from '../labels';
import { openReader } from '../openReader';
import type { Bookmark } from '../schemas';
import { Excerpt } from './Excerpt';
import { NoteCard } from './NoteCard';

interface BookmarkCardProps {
  bookmark: Bookmark;
  onOpenOptions(): void;
}

export function BookmarkCard({
  bookmark,
  onOpenOptions,
}: BookmarkCardProps): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const { bookId, chapter, verse, note, createdAt } = bookmark;
  const { title, text } = quotePassage(bookmark, usePreferences().bibleEdition);
  return (
    <View style={styles.container}>
      <Card onPress={() => openReader(navigation, { bookId, chapter, verse })}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="metadata" color="textMuted">
            {joinDetails(
              t(`collections.${getBook(bookId).collection}`),
              formatRelativeDay(new Date(createdAt)),
            )}
          </AppText>
        </View>
        <Excerpt numberOfLines={2}>{text}</Excerpt>
        {note !== '' && <NoteCard note={note} numberOfLines={3} />}
      </Card>
      <View style={styles.options}>
        <IconButton
          icon="ellipsis-horizontal"
          color="textMuted"
          label={t('bookmarks.options', { title })}
          onPress={onOpenOptions}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: 10 },
  heading: { paddingEnd: MIN_TARGET_SIZE },
  options: { position: 'absolute', top: 4, end: 4 },
});
