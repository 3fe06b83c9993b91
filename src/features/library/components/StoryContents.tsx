import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScreenList } from '../../../components/ScreenList';
import { Column, Row } from '../../../components/Stack';
import { formatNumber } from '../../../i18n/formatters';
import { GUTTER } from '../../../theme/layout';
import { FONTS } from '../../../theme/typography';
import type { BookInfo } from '../content/contentTypes';
import { listReadings } from '../content/readings';
import { getBookCredit, joinDetails } from '../labels';
import { BookCover } from './BookCover';
import { ReadingRow } from './ReadingRow';

/** The cover and table of contents of a story book. */
export function StoryContents({ book }: { book: BookInfo }): ReactNode {
  const { t } = useTranslation('library');
  const readings = useMemo(() => listReadings(book), [book]);
  const minutes = readings.reduce(
    (total, reading) => total + reading.readingMinutes,
    0,
  );
  return (
    <ScreenList
      data={readings}
      ListHeaderComponent={
        <Row gap={GUTTER} style={styles.header}>
          <BookCover book={book} width={104} />
          <Column isExpanded gap={4}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {book.title}
            </AppText>
            <AppText variant="supporting" color="textSecondary">
              {getBookCredit(book)}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {joinDetails(
                t('chapterCount', { count: readings.length }),
                t('readingTime', { minutes }),
              )}
            </AppText>
          </Column>
        </Row>
      }
      renderItem={({ item }) => (
        <ReadingRow
          reading={item}
          startContent={
            <AppText variant="label" color="textMuted" style={styles.number}>
              {formatNumber(item.location.chapter)}
            </AppText>
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
  title: { fontFamily: FONTS.readingBold },
  number: { minWidth: 20 },
});
