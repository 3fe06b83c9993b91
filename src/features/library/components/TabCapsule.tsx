import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Footer } from '../../../components/Footer';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../services/ServicesContext';
import type { Colors } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { getFloatingSurface } from '../../../theme/shadows';
import { useStyles } from '../../../theme/useStyles';
import { COLLECTION_IDS, type CollectionId } from '../content/contentTypes';

const TAB_ICONS = {
  bible: 'book',
  quran: 'moon',
  story: 'sparkles',
  speech: 'mic',
} as const;
const LABEL_MAX_FONT_SCALE = 1.2;

/** The tab bar of a navigator whose route names are the collection IDs. */
export function TabCapsule({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation('library');
  const { haptics } = useServices();
  const styles = useStyles(createStyles);

  function selectTab(collection: CollectionId): void {
    haptics.triggerLightImpact();
    navigation.navigate(collection);
  }

  return (
    <Footer>
      <Column isExpanded>
        <View role="tablist" style={styles.capsule}>
          {COLLECTION_IDS.map(collection => {
            const isSelected = state.routeNames[state.index] === collection;
            const icon = TAB_ICONS[collection];
            const color = isSelected ? 'text' : 'textMuted';
            return (
              <Touchable
                key={collection}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(collection)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon
                  name={isSelected ? icon : `${icon}-outline`}
                  color={color}
                />
                <AppText
                  variant="badge"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
                >
                  {t(`collections.${collection}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Column>
    </Footer>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    capsule: {
      ...getFloatingSurface(colors),
      alignSelf: 'center',
      width: '100%',
      maxWidth: 328,
      height: 60,
      flexDirection: 'row',
      padding: 4,
      borderRadius: RADIUS.pill,
    },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 1,
      borderRadius: RADIUS.pill,
    },
    selectedTab: { backgroundColor: colors.softFill },
  });
}
