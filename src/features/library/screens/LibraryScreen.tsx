import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '../../../components/PendingScreen';
import { useLoadState } from '../../../storage/StoresContext';
import { TabCapsule } from '../components/TabCapsule';
import type { CollectionId } from '../content/contentTypes';
import { useLastReadCollection } from '../hooks/usePosition';
import { createLibraryStore } from '../stores';
import { BibleTabScreen } from './BibleTabScreen';
import { QuranTabScreen } from './QuranTabScreen';
import { SpeechesTabScreen } from './SpeechesTabScreen';
import { StoriesTabScreen } from './StoriesTabScreen';

const Tabs = createBottomTabNavigator<Record<CollectionId, undefined>>();

/** Opens on the collection that was read last. */
export function LibraryScreen(): ReactNode {
  const { t } = useTranslation('library');
  const loadState = useLoadState(createLibraryStore);
  const lastCollection = useLastReadCollection();
  if (loadState.status !== 'ready') {
    return <PendingScreen title={t('title')} loadState={loadState} />;
  }
  return (
    <Tabs.Navigator
      initialRouteName={lastCollection}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabCapsule {...props} />}
    >
      <Tabs.Screen name="bible" component={BibleTabScreen} />
      <Tabs.Screen name="quran" component={QuranTabScreen} />
      <Tabs.Screen name="story" component={StoriesTabScreen} />
      <Tabs.Screen name="speech" component={SpeechesTabScreen} />
    </Tabs.Navigator>
  );
}
