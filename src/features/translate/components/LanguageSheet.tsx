import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  SearchableOptionSheet,
  type SectionedOption,
} from '../../../components/SearchableOptionSheet';
import { selectSource, selectTarget } from '../draft';
import { getLanguageName } from '../languageNames';
import { AUTO_DETECT, NATIVE_NAMES, type LanguageSide } from '../languages';
import { listLanguageSections } from '../languageSections';
import { useInstalledLanguages } from '../queries';
import type { Translator } from '../useTranslator';

const SECTION_ICONS = {
  recent: 'time-outline',
  all: undefined,
  unavailable: 'ban-outline',
} as const;

interface LanguageSheetProps {
  side: LanguageSide;
  translator: Translator;
  onClose(): void;
}

export function LanguageSheet({
  side,
  translator: { draft, translation, changeLanguages },
  onClose,
}: LanguageSheetProps): ReactNode {
  const { t } = useTranslation('translate');
  const installedCodes = useInstalledLanguages().data?.[side];
  const isSource = side === 'source';
  const selectedCode = isSource ? draft.sourceLang : draft.targetLang;
  const selectLanguage = isSource ? selectSource : selectTarget;

  const autoDetectOption: SectionedOption = {
    label: getLanguageName(AUTO_DETECT),
    icon: 'sparkles-outline',
    isSelected: selectedCode === AUTO_DETECT,
    onPress: () => changeLanguages(selectSource(draft, AUTO_DETECT)),
  };
  const sections = listLanguageSections(draft.recentLangs, installedCodes);
  const languageOptions = sections.flatMap(({ name, codes }) =>
    codes.map<SectionedOption>(code => ({
      sectionTitle: t(`languages.sections.${name}`),
      label: getLanguageName(code),
      description: NATIVE_NAMES[code],
      icon: SECTION_ICONS[name],
      isSelected: code === selectedCode,
      onPress: () => changeLanguages(selectLanguage(draft, code, translation)),
    })),
  );

  return (
    <SearchableOptionSheet
      title={t(`languages.${side}.title`)}
      options={
        isSource ? [autoDetectOption, ...languageOptions] : languageOptions
      }
      onClose={onClose}
    />
  );
}
