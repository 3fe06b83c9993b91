import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SectionHeading } from '../../components/SectionHeading';
import { Column } from '../../components/Stack';
import type { ToolTileDefinition } from '../../features/featureDefinition';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { ToolTile } from './ToolTile';

const LARGE_FONT_SCALE = 1.3;

interface TileSectionProps {
  title: string;
  tiles: ToolTileDefinition[];
}

export function TileSection({ title, tiles }: TileSectionProps): ReactNode {
  const { isWide } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const phoneColumnCount = fontScale >= LARGE_FONT_SCALE ? 3 : 4;
  const columnCount = isWide ? phoneColumnCount * 2 : phoneColumnCount;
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
