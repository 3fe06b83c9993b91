import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useToolRequest } from '../../api/useToolRequest';
import { useToast } from '../../components/ToastProvider';
import { useAutosave } from '../../hooks/useAutosave';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../storage/StoresContext';
import { isTranslatable } from './draft';
import { createDraftStore } from './draftStore';
import { createHistoryStore } from './historyStore';
import { fetchTranslation } from './queries';
import type { Draft, Translation } from './schemas';

export interface Translator {
  draft: Draft;
  /** The translation of `draft`. Any edit removes it. */
  translation: Translation | undefined;
  error: Error | null;
  isPending: boolean;
  editDraft(draft: Draft): void;
  /** Like `editDraft`, and translates again when a translation was shown, pending or refused. */
  changeLanguages(draft: Draft): void;
  /** Does nothing when the input is blank or too long. */
  translateDraft(): void;
  /** Shows an earlier translation without a request. */
  openTranslation(translation: Translation): void;
}

/** Requires that the draft store has loaded. */
export function useTranslator(): Translator {
  const { api } = useServices();
  const { showError } = useToast();
  const { scheduleSave } = useAutosave();
  const { savedDraft, saveDraft } = useAppStore(
    createDraftStore,
    state => state,
  );
  const addEntry = useAppStore(createHistoryStore, state => state.addEntry);
  const [draft, setDraft] = useState(savedDraft);
  const [openedTranslation, setOpenedTranslation] = useState<Translation>();

  const request = useToolRequest(async (sentDraft: Draft, signal) => {
    const result = await fetchTranslation(api, sentDraft, signal);
    try {
      await addEntry(result);
      // The history now holds the input, so the next visit starts empty. An edit aborts `signal`.
      if (!signal.aborted) {
        scheduleSave(() => saveDraft({ ...sentDraft, input: '' }));
      }
    } catch (error) {
      showError(error);
    }
    return result;
  });
  const translation = request.result ?? openedTranslation;

  function editDraft(nextDraft: Draft): void {
    request.resetRequest();
    setOpenedTranslation(undefined);
    setDraft(nextDraft);
    scheduleSave(() => saveDraft(nextDraft));
  }

  function sendDraft(sentDraft: Draft): void {
    if (isTranslatable(sentDraft.input)) {
      Keyboard.dismiss();
      request.sendRequest(sentDraft);
    }
  }

  return {
    draft,
    translation,
    error: request.error,
    isPending: request.isPending,
    editDraft,
    changeLanguages(nextDraft) {
      editDraft(nextDraft);
      if (translation || request.isPending || request.error) {
        sendDraft(nextDraft);
      }
    },
    translateDraft: () => sendDraft(draft),
    openTranslation(earlierTranslation) {
      const { sourceLang, targetLang, input } = earlierTranslation;
      editDraft({ ...draft, sourceLang, targetLang, input });
      scheduleSave(() => saveDraft({ ...draft, sourceLang, targetLang }));
      setOpenedTranslation(earlierTranslation);
    },
  };
}
