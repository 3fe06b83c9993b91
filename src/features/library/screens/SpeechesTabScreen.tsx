import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Stack';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { COVER_COLORS, COVER_TEXT_COLOR } from '../../../theme/colors';
import { GUTTER, RADIUS } from '../../../theme/layout';
import { FONTS } from '../../../theme/typography';
import { ContinueReadingCard } from '../components/ContinueReadingCard';
import { ReadingRow } from '../components/ReadingRow';
import { TabScreen } from '../components/TabScreen';
import { listBooks } from '../content/catalog';
import type { BookInfo } from '../content/contentTypes';
import { listReadings } from '../content/readings';

export function SpeechesTabScreen(): ReactNode {
  const { contentPadding } = useScreenLayout();
  return (
    <TabScreen collection="speech">
      <ScrollView contentContainerStyle={contentPadding}>
        <ContinueReadingCard collection="speech" />
        <Column gap={24}>
          {listBooks('speech').map(book => (
            <View key={book.id}>
              <BookBanner book={book} />
              {listReadings(book).map(reading => (
                <ReadingRow key={reading.title} reading={reading} />
              ))}
            </View>
          ))}
        </Column>
      </ScrollView>
    </TabScreen>
  );
}

function BookBanner({ book }: { book: BookInfo }): ReactNode {
  const { t } = useTranslation('library');
  const { color = 'slate', icon = 'mic-outline' } = book.cover ?? {};
  return (
    <Row style={[styles.banner, { backgroundColor: COVER_COLORS[color] }]}>
      <Column isExpanded>
        <AppText role="heading" style={[styles.text, styles.title]}>
          {book.title}
        </AppText>
        <AppText variant="metadata" style={styles.text}>
          {t('writtenForMynah')}
        </AppText>
      </Column>
      <Ionicons
        aria-hidden
        name={icon}
        size={36}
        color={COVER_TEXT_COLOR}
        style={styles.emblem}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GUTTER,
    marginBottom: 4,
    padding: GUTTER,
    borderRadius: RADIUS.card,
  },
  text: { color: COVER_TEXT_COLOR },
  title: { fontFamily: FONTS.readingBold, fontSize: 20, lineHeight: 28 },
  emblem: { opacity: 0.45 },
});
