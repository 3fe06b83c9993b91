import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/TextPromptSheet';
import { useAppStore } from '../../../storage/StoresContext';
import { formatLocation } from '../content/locations';
import { noteSchema, type TextLocation } from '../schemas';
import { createBookmarkStore } from '../stores';

interface NoteSheetProps {
  location: TextLocation;
  note: string;
  onClose(): void;
}

/** Saving also bookmarks `location`. */
export function NoteSheet({
  location,
  note,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const saveBookmark = useAppStore(
    createBookmarkStore,
    state => state.saveBookmark,
  );
  return (
    <TextPromptSheet
      title={formatLocation(location)}
      field={{
        label: t('bookmarks.note'),
        hint: t('bookmarks.noteHint'),
        multiline: true,
      }}
      schema={noteSchema}
      initialText={note}
      submitLabel={t('common:save')}
      onSubmit={text => saveBookmark(location, text)}
      onClose={onClose}
    />
  );
}
