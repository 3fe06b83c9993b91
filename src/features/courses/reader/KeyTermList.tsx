import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { Column } from '../../../components/Stack';
import type { KeyTerm } from '../content/contentTypes';
import { useTextStyles } from './textStyles';

export function KeyTermList({ keyTerms }: { keyTerms: KeyTerm[] }): ReactNode {
  const { t } = useTranslation('courses');
  const textStyles = useTextStyles();
  return (
    <Column gap={12}>
      <AppText role="heading" style={textStyles.heading}>
        {t('lesson.keyTerms')}
      </AppText>
      <SettingsGroup>
        {keyTerms.map(({ term, definition }) => (
          <DirectionView accessible key={term} style={styles.row}>
            <AppText style={textStyles.detailStrong}>{term}</AppText>
            <AppText color="textSecondary" style={textStyles.detail}>
              {definition}
            </AppText>
          </DirectionView>
        ))}
      </SettingsGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 12, paddingHorizontal: 14 },
});
