import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/ScrollScreen';
import { FEATURES } from '../../features';
import type { RouteProps } from '../../navigation/routes';
import { ChatShortcut } from './ChatShortcut';
import { HomeTitle } from './HomeTitle';
import { TileSection } from './TileSection';

const SECTION_NAMES = ['learn', 'work', 'community'] as const;
const SECTION_BY_TONE = {
  learning: 'learn',
  work: 'work',
  web: 'work',
  community: 'community',
} as const;

export function HomeScreen({ navigation }: RouteProps<'Home'>): ReactNode {
  const { t } = useTranslation('home');
  const tiles = FEATURES.flatMap(feature => feature.tile ?? []);
  return (
    <ScrollScreen
      title={<HomeTitle />}
      startAction={null}
      actions={[
        {
          icon: 'search-outline',
          label: t('search.title'),
          onPress: () => navigation.navigate('Search'),
        },
        {
          icon: 'settings-outline',
          label: t('settings'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
      footer={<ChatShortcut onPress={() => navigation.navigate('Chat')} />}
    >
      {FEATURES.map(
        ({ HomeCard }, index) => HomeCard && <HomeCard key={index} />,
      )}
      {SECTION_NAMES.map(name => (
        <TileSection
          key={name}
          title={t(`sections.${name}`)}
          tiles={tiles.filter(tile => SECTION_BY_TONE[tile.tone] === name)}
        />
      ))}
    </ScrollScreen>
  );
}
