import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow, type Option } from '../../../components/OptionRow';
import { ClosingOptionRow } from '../../../components/OptionSheet';
import { Sheet } from '../../../components/Sheet';
import { Column } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCopyText } from '../../../hooks/useCopyText';
import { useServices } from '../../../services/ServicesContext';
import { formatPassage, quotePassage } from '../content/passages';
import { useBookmarkToggle } from '../hooks/useBookmarks';
import { usePreferences } from '../hooks/usePreferences';
import type { TextLocation } from '../schemas';
import { Excerpt } from './Excerpt';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

interface PassageSheetProps {
  /** A verse, or a chapter, which cannot be copied or shared. */
  location: TextLocation;
  onClose(): void;
}

export function PassageSheet({
  location,
  onClose,
}: PassageSheetProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const { sharing } = useServices();
  const copyText = useCopyText();
  const { bookmark, toggleBookmark } = useBookmarkToggle(location);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const passage = quotePassage(location, usePreferences().bibleEdition);
  const shareAction = useAsyncAction(() =>
    sharing.shareText(formatPassage(passage)),
  );
  const note = bookmark?.note ?? '';

  if (isEditingNote) {
    return <NoteSheet location={location} note={note} onClose={onClose} />;
  }

  const bookmarkOption: Option = {
    icon: bookmark ? 'bookmark' : 'bookmark-outline',
    label: t(bookmark ? 'bookmarks.remove' : 'bookmarks.add'),
    onPress: toggleBookmark,
  };
  const verseOptions: Option[] = [
    {
      icon: 'copy-outline',
      label: t('common:copy'),
      onPress: () => copyText(formatPassage(passage)),
    },
    {
      icon: 'share-outline',
      label: t('common:share'),
      onPress: shareAction.run,
    },
  ];
  return (
    <Sheet title={passage.title} onClose={onClose}>
      <Excerpt numberOfLines={3}>{passage.text}</Excerpt>
      {note !== '' && <NoteCard note={note} />}
      <Column gap={8}>
        <ClosingOptionRow option={bookmarkOption} onClose={onClose} />
        <OptionRow
          icon="create-outline"
          label={t(note === '' ? 'bookmarks.addNote' : 'bookmarks.editNote')}
          onPress={() => setIsEditingNote(true)}
        />
        {location.verse !== undefined &&
          verseOptions.map(option => (
            <ClosingOptionRow
              key={option.label}
              option={option}
              onClose={onClose}
            />
          ))}
      </Column>
    </Sheet>
  );
}
