import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { getBook } from '../content/catalog';
import { findAdjacentChapter } from '../content/locations';
import type { TextLocation } from '../schemas';

interface ChapterPagerProps {
  location: TextLocation;
  onChange(location: TextLocation): void;
}

export function ChapterPager({
  location,
  onChange,
}: ChapterPagerProps): ReactNode {
  const { t } = useTranslation('library');
  const previous = findAdjacentChapter(location, -1);
  const next = findAdjacentChapter(location, 1);
  return (
    <Row isExpanded>
      <IconButton
        variant="floating"
        icon="arrow-back"
        label={t('reader.previous')}
        isDisabled={!previous}
        onPress={() => previous && onChange(previous)}
      />
      <Column isExpanded>
        <AppText isCentered variant="label" color="textMuted">
          {t('reader.position', {
            chapter: location.chapter,
            chapterCount: getBook(location.bookId).chapters.length,
          })}
        </AppText>
      </Column>
      <IconButton
        variant="floating"
        icon="arrow-forward"
        label={t('reader.next')}
        isDisabled={!next}
        onPress={() => next && onChange(next)}
      />
    </Row>
  );
}
