import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '../../../components/SettingsGroup';
import { SwitchRow } from '../../../components/SettingsRow';
import { FontSizeSheet } from '../../../settings/FontSizeSheet';
import type { CollectionId } from '../content/contentTypes';
import { usePreferences, useUpdatePreferences } from '../hooks/usePreferences';
import { BibleEditionPicker } from './BibleEditionPicker';

interface ReaderOptionsSheetProps {
  collection: CollectionId;
  onClose(): void;
}

export function ReaderOptionsSheet({
  collection,
  onClose,
}: ReaderOptionsSheetProps): ReactNode {
  const { t } = useTranslation('library');
  const { isQuranTranslationShown } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <FontSizeSheet onClose={onClose}>
      {collection === 'bible' && <BibleEditionPicker />}
      {collection === 'quran' && (
        <SettingsGroup>
          <SwitchRow
            icon="language-outline"
            label={t('quran.showTranslation')}
            isOn={isQuranTranslationShown}
            onChange={isOn =>
              updatePreferences({ isQuranTranslationShown: isOn })
            }
          />
        </SettingsGroup>
      )}
    </FontSizeSheet>
  );
}
