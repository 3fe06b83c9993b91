import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { FONTS } from '../../../theme/typography';
import type { Reading } from '../content/readings';
import { openReader } from '../openReader';

interface ReadingRowProps {
  reading: Reading;
  startContent?: ReactNode;
}

export function ReadingRow({
  reading,
  startContent,
}: ReadingRowProps): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={reading.title}
      titleStyle={styles.title}
      subtitle={reading.subtitle}
      startContent={startContent}
      endContent={
        <AppText variant="caption" color="textMuted">
          {t('readingTime', { minutes: reading.readingMinutes })}
        </AppText>
      }
      onPress={() => openReader(navigation, reading.location)}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.reading, fontSize: 17, lineHeight: 25 },
});
