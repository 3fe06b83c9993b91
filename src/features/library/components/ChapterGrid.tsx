import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column } from '../../../components/Stack';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { formatNumber } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { GUTTER } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import type { BookInfo } from '../content/contentTypes';
import { useLastReadChapter } from '../hooks/usePosition';
import { joinDetails } from '../labels';
import { openReader } from '../openReader';

const CELL_MARGIN = 4;

/** The chapters of a book of the Bible. The one that was read last is marked. */
export function ChapterGrid({ book }: { book: BookInfo }): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const { isWide } = useScreenLayout();
  const currentChapter = useLastReadChapter(book.id);
  const summary = joinDetails(
    book.testament && t(`bible.testaments.${book.testament}`),
    t('chapterCount', { count: book.chapters.length }),
  );
  return (
    <ScreenList
      data={book.chapters}
      numColumns={isWide ? 10 : 5}
      gutter={GUTTER - CELL_MARGIN}
      ListHeaderComponent={
        <Column style={styles.header}>
          <SectionHeading title={summary} />
        </Column>
      }
      renderItem={({ index }) => {
        const chapter = index + 1;
        const isCurrent = chapter === currentChapter;
        return (
          <Card
            aria-label={t(isCurrent ? 'lastReadChapter' : 'chapter', {
              chapter,
            })}
            onPress={() => openReader(navigation, { bookId: book.id, chapter })}
            style={[styles.cell, isCurrent && styles.currentCell]}
          >
            <AppText
              variant="reading"
              color={isCurrent ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {formatNumber(chapter)}
            </AppText>
          </Card>
        );
      }}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    header: { padding: CELL_MARGIN, paddingBottom: 8 },
    cell: {
      height: 60,
      alignItems: 'center',
      justifyContent: 'center',
      margin: CELL_MARGIN,
      padding: 0,
    },
    currentCell: { backgroundColor: colors.primary },
  });
}
