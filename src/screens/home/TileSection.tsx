import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import type { ToolTileDefinition } from '../../features/featureDefinition';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { GUTTER } from '../../theme/layout';
import { ToolTile } from './ToolTile';

/** Fits the longest word of a label at the default text size. */
const MIN_COLUMN_WIDTH = 82;

interface TileSectionProps {
  title: string;
  tiles: ToolTileDefinition[];
}

export function TileSection({ title, tiles }: TileSectionProps): ReactNode {
  const { contentWidth } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const columnWidth = MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  const columnCount = Math.max(
    1,
    Math.floor((contentWidth - 2 * GUTTER) / columnWidth),
  );
  if (tiles.length === 0) {
    return null;
  }
  return (
    <Column gap={10}>
      <SectionHeading title={title} />
      <View style={styles.grid}>
        {tiles.map(tile => (
          <View key={tile.icon} style={{ width: `${100 / columnCount}%` }}>
            <ToolTile tile={tile} />
          </View>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 14 },
});
