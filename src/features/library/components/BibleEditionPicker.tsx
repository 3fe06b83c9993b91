import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import { usePreferences, useUpdatePreferences } from '../hooks/usePreferences';
import { BIBLE_EDITION_IDS } from '../schemas';

export function BibleEditionPicker(): ReactNode {
  const { t } = useTranslation('library');
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Row isWrapping style={styles.container}>
      <AppText variant="labelStrong" color="textMuted">
        {t('bible.version')}
      </AppText>
      <Row
        role="radiogroup"
        aria-label={t('bible.version')}
        isWrapping
        gap={6}
        style={styles.options}
      >
        {BIBLE_EDITION_IDS.map(bibleEdition => (
          <Chip
            key={bibleEdition}
            label={t(`bible.editions.${bibleEdition}`)}
            isSelected={bibleEdition === preferences.bibleEdition}
            onPress={() => updatePreferences({ bibleEdition })}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'space-between' },
  options: { flexShrink: 1 },
});
