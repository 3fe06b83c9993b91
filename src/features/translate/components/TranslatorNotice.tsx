import type { ReactNode } from 'react';
import { Notice } from '../../../components/Notice';
import { RequestNotice } from '../../../components/RequestNotice';
import { useIsOnline } from '../../../services/ConnectivityProvider';
import { describeMissingLanguage } from '../missingLanguage';
import { useInstalledLanguages } from '../queries';
import type { Translator } from '../useTranslator';

/** Says what prevents a translation: the connection, a refusal or a language that the server lacks. */
export function TranslatorNotice({
  translator,
}: {
  translator: Translator;
}): ReactNode {
  const isOnline = useIsOnline();
  const languagesQuery = useInstalledLanguages();
  const { draft, translation } = translator;
  const error = translator.error ?? (translation ? null : languagesQuery.error);

  function retryRequests(): void {
    translator.translateDraft();
    // Not awaited: while the phone is offline, the query stays paused.
    void languagesQuery.refetch();
  }

  if (error || !isOnline) {
    return <RequestNotice error={error} onRetry={retryRequests} />;
  }
  if (translation || !languagesQuery.data) {
    return null;
  }
  const message = describeMissingLanguage(draft, languagesQuery.data);
  return message === null ? null : <Notice tone="web" message={message} />;
}
