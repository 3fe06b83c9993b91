import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { SearchPill } from '../../../components/SearchPill';
import { useAppStore, useLoadState } from '../../../storage/StoresContext';
import { LinkHistory } from '../components/LinkHistory';
import { ShortenForm } from '../components/ShortenForm';
import { createLinkStore } from '../linkStore';
import { useShortenForm } from '../useShortenForm';

export function UrlShortenerScreen(): ReactNode {
  const { t } = useTranslation('urlShortener');
  const loadState = useLoadState(createLinkStore);
  const hasLinks = useAppStore(
    createLinkStore,
    state => state.records.length > 0,
  );
  const form = useShortenForm();
  const [query, setQuery] = useState('');
  const [isFormFocused, setIsFormFocused] = useState(false);
  const trimmedQuery = query.trim();
  // The search field follows the keyboard, so it would cover the focused form.
  const isSearchVisible = (hasLinks || query !== '') && !isFormFocused;
  return (
    <Screen
      title={t('title')}
      loadState={loadState}
      footer={
        isSearchVisible && (
          <SearchPill
            label={t('history.search')}
            query={query}
            onQueryChange={setQuery}
          />
        )
      }
    >
      <LinkHistory
        query={trimmedQuery}
        header={
          trimmedQuery === '' && (
            <ShortenForm form={form} onFocusChange={setIsFormFocused} />
          )
        }
      />
    </Screen>
  );
}
