import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import type { SiteProject } from '../schemas';
import { SiteWebView } from './SiteWebView';

const HEIGHT = 280;
const SCALE = 0.625;
/** Later blocks are out of view, so their images need not be read. */
const VISIBLE_BLOCK_COUNT = 6;

/** The top of the home page, scaled down. Touches pass through it. */
export function SiteMiniature({ site }: { site: SiteProject }): ReactNode {
  const truncatedSite = useMemo(
    () => ({
      ...site,
      pages: site.pages.map(page => ({
        ...page,
        blocks: page.blocks.slice(0, VISIBLE_BLOCK_COUNT),
      })),
    }),
    [site],
  );
  return (
    <Card style={styles.frame}>
      <View style={styles.page}>
        <SiteWebView site={truncatedSite} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  page: {
    width: `${100 / SCALE}%`,
    height: HEIGHT / SCALE,
    transform: [{ scale: SCALE }],
  },
});
