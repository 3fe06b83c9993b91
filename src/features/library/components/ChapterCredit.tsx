import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import type { BookInfo } from '../content/contentTypes';
import { usePreferences } from '../hooks/usePreferences';
import { getBookCredit, joinDetails } from '../labels';
import { Ornament } from './Ornament';

/** Names the source at the end of a chapter. */
export function ChapterCredit({ book }: { book: BookInfo }): ReactNode {
  const { t } = useTranslation('library');
  const { bibleEdition } = usePreferences();
  const credits = {
    bible: t(`credits.${bibleEdition}`),
    quran: t('credits.quran'),
    story: joinDetails(book.title, getBookCredit(book)),
    speech: t('credits.speech'),
  };
  return (
    <View style={styles.container}>
      <Ornament />
      <AppText isCentered variant="metadata" color="textMuted">
        {credits[book.collection]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: 20 } });
