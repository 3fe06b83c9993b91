import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PendingScreen } from '../../../components/PendingScreen';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { useLoadState } from '../../../storage/StoresContext';
import { InputCard } from '../components/InputCard';
import { LanguageBar } from '../components/LanguageBar';
import { RecentTranslations } from '../components/RecentTranslations';
import { TranslationCard } from '../components/TranslationCard';
import { TranslatorNotice } from '../components/TranslatorNotice';
import { isTranslatable } from '../draft';
import { createDraftStore } from '../draftStore';
import { useTranslator } from '../useTranslator';

export function TranslateScreen(): ReactNode {
  const { t } = useTranslation('translate');
  const loadState = useLoadState(createDraftStore);
  return loadState.status === 'ready' ? (
    <LoadedTranslateScreen />
  ) : (
    <PendingScreen title={t('title')} loadState={loadState} />
  );
}

function LoadedTranslateScreen(): ReactNode {
  const { t } = useTranslation(['translate', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const translator = useTranslator();
  const { draft, translation } = translator;
  return (
    <ScrollScreen
      title={t('title')}
      actions={[
        {
          icon: 'time-outline',
          label: t('common:history'),
          onPress: () => navigation.navigate('TranslateHistory'),
        },
      ]}
      footer={
        <Button
          isExpanded
          label={t('input.submit')}
          isDisabled={!isOnline || !isTranslatable(draft.input)}
          isBusy={translator.isPending}
          onPress={translator.translateDraft}
        />
      }
    >
      <LanguageBar translator={translator} />
      <TranslatorNotice translator={translator} />
      <InputCard
        draft={draft}
        onInputChange={input => translator.editDraft({ ...draft, input })}
      />
      {translation && <TranslationCard translation={translation} />}
      {draft.input === '' && (
        <RecentTranslations onOpen={translator.openTranslation} />
      )}
    </ScrollScreen>
  );
}
