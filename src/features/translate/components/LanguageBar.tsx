import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { useServices } from '../../../services/ServicesContext';
import { swapLanguages } from '../draft';
import { getLanguageName } from '../languageNames';
import { AUTO_DETECT, type LanguageSide, type SourceCode } from '../languages';
import type { Translator } from '../useTranslator';
import { LanguageSheet } from './LanguageSheet';

/** The source and target pickers, with Swap between them. */
export function LanguageBar({
  translator,
}: {
  translator: Translator;
}): ReactNode {
  const { t } = useTranslation('translate');
  const { haptics } = useServices();
  const [openSide, setOpenSide] = useState<LanguageSide | null>(null);
  const { draft, translation } = translator;
  const { sourceLang } = translation ?? draft;
  const isDetected = sourceLang !== draft.sourceLang;

  function handleSwap(): void {
    haptics.triggerLightImpact();
    translator.changeLanguages(swapLanguages(draft, translation));
  }

  return (
    <Row gap={2}>
      <LanguageButton
        label={
          isDetected ? t('languages.detected') : t('languages.source.label')
        }
        code={sourceLang}
        onPress={() => setOpenSide('source')}
      />
      <IconButton
        icon="swap-horizontal"
        label={t('languages.swap')}
        isDisabled={sourceLang === AUTO_DETECT}
        onPress={handleSwap}
      />
      <LanguageButton
        label={t('languages.target.label')}
        code={draft.targetLang}
        onPress={() => setOpenSide('target')}
      />
      {openSide && (
        <LanguageSheet
          side={openSide}
          translator={translator}
          onClose={() => setOpenSide(null)}
        />
      )}
    </Row>
  );
}

interface LanguageButtonProps {
  label: string;
  code: SourceCode;
  onPress(): void;
}

function LanguageButton({
  label,
  code,
  onPress,
}: LanguageButtonProps): ReactNode {
  const name = getLanguageName(code);
  return (
    <Card
      aria-label={`${label}, ${name}`}
      onPress={onPress}
      style={styles.button}
    >
      <Row gap={4}>
        <AppText variant="metadata" color="textMuted">
          {label}
        </AppText>
        <Icon name="chevron-down" size={12} color="textMuted" />
      </Row>
      <AppText variant="subheading" numberOfLines={2}>
        {name}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    gap: 0,
    paddingVertical: 9,
    paddingEnd: 6,
  },
});
