import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SectionHeading } from '../../../components/SectionHeading';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { GUTTER } from '../../../theme/layout';
import { BookCover } from '../components/BookCover';
import { ContinueReadingCard } from '../components/ContinueReadingCard';
import { GutterView } from '../components/GutterView';
import { TabScreen } from '../components/TabScreen';
import { listBooks } from '../content/catalog';
import { getBookCredit } from '../labels';

export function StoriesTabScreen(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const { isWide, contentWidth, contentPadding } = useScreenLayout();
  const columnCount = isWide ? 4 : 2;
  const width = Math.floor((contentWidth - GUTTER) / columnCount - GUTTER);
  return (
    <TabScreen collection="story">
      <ScrollView contentContainerStyle={contentPadding}>
        <ContinueReadingCard collection="story" />
        <GutterView>
          <SectionHeading title={t('storyBooks')} />
          <View style={styles.grid}>
            {listBooks('story').map(book => (
              <Touchable
                key={book.id}
                onPress={() =>
                  navigation.navigate('LibraryBook', { bookId: book.id })
                }
                style={{ width }}
              >
                <BookCover book={book} width={width} />
                <AppText variant="label" style={styles.credit}>
                  {getBookCredit(book)}
                </AppText>
                <AppText variant="metadata" color="textMuted">
                  {t('chapterCount', { count: book.chapters.length })}
                </AppText>
              </Touchable>
            ))}
          </View>
        </GutterView>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: GUTTER,
    paddingTop: 2,
  },
  credit: { marginTop: 8 },
});
