import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import type { RouteProps } from '../../../navigation/routes';
import { ChapterGrid } from '../components/ChapterGrid';
import { StoryContents } from '../components/StoryContents';
import { getBook } from '../content/catalog';
import { useLastReadChapter } from '../hooks/usePosition';
import { openReader } from '../openReader';

export function BookScreen({
  route,
  navigation,
}: RouteProps<'LibraryBook'>): ReactNode {
  const { t } = useTranslation('library');
  const { bookId } = route.params;
  const book = getBook(bookId);
  const chapter = useLastReadChapter(bookId);
  const isBibleBook = book.collection === 'bible';
  return (
    <Screen
      title={isBibleBook ? book.title : t('contents')}
      footer={
        <Button
          isExpanded
          icon="book-outline"
          label={
            chapter ? t('continueChapter', { chapter }) : t('startReading')
          }
          onPress={() =>
            openReader(navigation, { bookId, chapter: chapter ?? 1 })
          }
        />
      }
    >
      {isBibleBook ? (
        <ChapterGrid book={book} />
      ) : (
        <StoryContents book={book} />
      )}
    </Screen>
  );
}
