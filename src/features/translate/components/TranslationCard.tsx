import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { DirectionalText } from '../../../components/DirectionalText';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import { getLanguageName } from '../languageNames';
import { getLanguageDirection } from '../languages';
import type { Translation } from '../schemas';
import { getTextSize } from './textSize';

/** The actions sit above the output, so a long translation does not push them off the screen. */
export function TranslationCard({
  translation: { targetLang, output },
}: {
  translation: Translation;
}): ReactNode {
  const { t } = useTranslation('translate');
  const { sharing } = useServices();
  const styles = useStyles(createStyles);
  const copyText = useCopyText();
  const shareAction = useAsyncAction(() => sharing.shareText(output));
  return (
    <View style={styles.card}>
      <Row style={styles.header}>
        <Column isExpanded>
          <AppText variant="labelStrong" color="learning">
            {getLanguageName(targetLang)}
          </AppText>
        </Column>
        <IconButton
          icon="share-outline"
          color="learning"
          label={t('result.share')}
          onPress={shareAction.run}
        />
        <IconButton
          icon="copy-outline"
          color="learning"
          label={t('result.copy')}
          onPress={() => copyText(output)}
        />
      </Row>
      <DirectionalText
        selectable
        aria-live="polite"
        accessibilityLanguage={targetLang}
        direction={getLanguageDirection(targetLang)}
        style={getTextSize(output)}
      >
        {output}
      </DirectionalText>
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    card: {
      paddingTop: 4,
      paddingBottom: 18,
      paddingHorizontal: 14,
      borderRadius: RADIUS.card,
      backgroundColor: colors.learningTint,
    },
    header: { marginEnd: -12 },
  });
}
