import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { CollectionId } from '../content/contentTypes';

interface TabScreenProps {
  collection: CollectionId;
  children: ReactNode;
}

/** The frame that the four tabs share. */
export function TabScreen({ collection, children }: TabScreenProps): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen
      title={t('title')}
      avoidsKeyboard={false}
      actions={[
        {
          icon: 'search-outline',
          label: t('common:search'),
          onPress: () => navigation.navigate('LibrarySearch', { collection }),
        },
        {
          icon: 'bookmarks-outline',
          label: t('bookmarks.title'),
          onPress: () => navigation.navigate('LibraryBookmarks'),
        },
      ]}
    >
      {children}
    </Screen>
  );
}
