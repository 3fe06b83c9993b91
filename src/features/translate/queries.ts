import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api/apiClient';
import { callApi } from '../../api/callApi';
import { useServices } from '../../services/ServicesContext';
import type { LanguageSide } from './languages';
import { languageCodeSchema, type Draft, type Translation } from './schemas';

const LANGUAGES_STALE_TIME_MS = 5 * 60_000;

/** The codes of the languages that the server translates from and into. */
export type InstalledLanguages = Record<LanguageSide, string[]>;

export function useInstalledLanguages(): UseQueryResult<InstalledLanguages> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['translate', 'languages'],
    staleTime: LANGUAGES_STALE_TIME_MS,
    async queryFn({ signal }) {
      const { items } = await callApi(api, 'listLanguages', { signal });
      return {
        source: items
          .filter(item => item.isSourceInstalled)
          .map(item => item.code),
        target: items
          .filter(item => item.isTargetInstalled)
          .map(item => item.code),
      };
    },
  });
}

export async function fetchTranslation(
  api: ApiClient,
  { sourceLang, targetLang, input }: Draft,
  signal: AbortSignal,
): Promise<Translation> {
  const text = input.trim();
  const { output, detectedSource } = await callApi(api, 'translateText', {
    body: { source: sourceLang, target: targetLang, text },
    signal,
  });
  return {
    sourceLang: languageCodeSchema.parse(detectedSource ?? sourceLang),
    targetLang,
    input: text,
    output,
  };
}
