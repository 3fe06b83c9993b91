import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { Colors } from '../../../theme/colors';
import { FONTS } from '../../../theme/typography';
import { useStyles } from '../../../theme/useStyles';
import { loadVerses } from '../content/catalog';
import { formatLocation } from '../content/locations';
import { openReader } from '../openReader';
import type { TextLocation } from '../schemas';
import type { SearchOutcome } from '../search/searchCollection';
import { createSnippet } from '../search/snippet';
import { Excerpt } from './Excerpt';

interface SearchResultRowProps {
  location: TextLocation;
  outcome: SearchOutcome;
}

export const SearchResultRow = memo(function SearchResultRow({
  location,
  outcome: { edition, patterns },
}: SearchResultRowProps): ReactNode {
  const navigation = useAppNavigation();
  const styles = useStyles(createStyles);
  const isArabic = edition === 'uthmani';
  const markup = loadVerses(edition, location)[(location.verse ?? 1) - 1] ?? '';
  return (
    <Touchable
      onPress={() => openReader(navigation, location)}
      style={styles.row}
    >
      <AppText variant="labelStrong">{formatLocation(location)}</AppText>
      <Excerpt isArabic={isArabic} numberOfLines={isArabic ? 3 : 4}>
        {createSnippet(markup, patterns).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} style={[styles.match, !isArabic && styles.bold]}>
              {part}
            </Text>
          ),
        )}
      </Excerpt>
    </Touchable>
  );
});

function createStyles(colors: Colors) {
  return StyleSheet.create({
    row: {
      gap: 2,
      paddingVertical: 12,
      paddingHorizontal: 18,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    match: { color: colors.learning, backgroundColor: colors.learningTint },
    bold: { fontFamily: FONTS.readingBold },
  });
}
