import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Stack';
import { useSetting } from '../../../settings/useSetting';
import { FONTS } from '../../../theme/typography';
import { getBook, getChapter } from '../content/catalog';
import { describeSurah, getBookCredit, joinDetails } from '../labels';
import { findBasmalaHeading } from '../reader/quranBlocks';
import type { TextLocation } from '../schemas';
import { ARABIC_FONT_SCALE, getArabicStyle } from './arabicStyle';
import { Ornament } from './Ornament';

interface ChapterHeadingProps {
  location: TextLocation;
}

const HEADING_COMPONENTS = {
  bible: BibleHeading,
  quran: SurahHeading,
  story: ProseHeading,
  speech: ProseHeading,
};

export function ChapterHeading({ location }: ChapterHeadingProps): ReactNode {
  const Heading = HEADING_COMPONENTS[getBook(location.bookId).collection];
  return (
    <Column gap={4} style={styles.container}>
      <Heading location={location} />
    </Column>
  );
}

function BibleHeading({ location }: ChapterHeadingProps): ReactNode {
  return (
    <>
      <AppText isCentered color="textMuted" style={styles.bookTitle}>
        {getBook(location.bookId).title}
      </AppText>
      <AppText isCentered style={styles.chapterNumber}>
        {location.chapter}
      </AppText>
    </>
  );
}

function SurahHeading({ location }: ChapterHeadingProps): ReactNode {
  const fontSize = useSetting('readingFontSize');
  const surah = getChapter(location);
  const basmala = findBasmalaHeading(location.chapter);
  return (
    <>
      <AppText isCentered color="learning" style={getArabicStyle(30)}>
        {`سورة ${surah.arabicTitle}`}
      </AppText>
      <Subtitles subtitle={surah.subtitle} details={describeSurah(surah)} />
      {basmala ? (
        <AppText
          isCentered
          style={getArabicStyle(fontSize * ARABIC_FONT_SCALE)}
        >
          {basmala}
        </AppText>
      ) : null}
    </>
  );
}

function ProseHeading({ location }: ChapterHeadingProps): ReactNode {
  const { t } = useTranslation('library');
  const { title, subtitle, readingMinutes } = getChapter(location);
  return (
    <>
      <AppText isCentered role="heading" variant="readingTitle">
        {title}
      </AppText>
      <Subtitles
        subtitle={subtitle}
        details={joinDetails(
          getBookCredit(getBook(location.bookId)),
          t('readingTime', { minutes: readingMinutes }),
        )}
      />
    </>
  );
}

function Subtitles({
  subtitle,
  details,
}: {
  subtitle: string | undefined;
  details: string;
}): ReactNode {
  return (
    <>
      {subtitle ? (
        <AppText isCentered color="textSecondary" style={styles.subtitle}>
          {subtitle}
        </AppText>
      ) : null}
      <AppText isCentered variant="caption" color="textMuted">
        {details}
      </AppText>
      <Ornament />
    </>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 16 },
  bookTitle: {
    fontFamily: FONTS.reading,
    fontSize: 14,
    letterSpacing: 2.5,
    textTransform: 'uppercase',
  },
  chapterNumber: { fontFamily: FONTS.reading, fontSize: 56, lineHeight: 66 },
  subtitle: { fontFamily: FONTS.readingItalic },
});
