import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../theme/layout';
import { createQueryMatcher } from '../utils/textSearch';
import { NoResultsState } from './NoResultsState';
import type { Option } from './OptionRow';
import { ClosingOptionRow, type OptionSheetProps } from './OptionSheet';
import { SectionHeading } from './SectionHeading';
import { SheetFrame, SheetTitle } from './SheetFrame';
import { TextField } from './TextField';

export interface SectionedOption extends Option {
  /** Shown above each run of options that share it. */
  sectionTitle?: string;
}

interface SearchableOptionSheetProps extends OptionSheetProps {
  options: SectionedOption[];
}

/** A long list of choices, filtered by label and description. */
export function SearchableOptionSheet({
  title,
  description,
  options,
  onClose,
}: SearchableOptionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matchesQuery = createQueryMatcher(query);
  const matchingOptions = options.filter(option =>
    matchesQuery(option.label, option.description ?? ''),
  );
  return (
    <SheetFrame isFullHeight title={title} onClose={onClose}>
      <View style={styles.section}>
        <SheetTitle title={title} onClose={onClose} />
        <TextField
          isLabelHidden
          label={t('search')}
          placeholder={t('search')}
          hint={description}
          autoCorrect={false}
          enterKeyHint="search"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={matchingOptions}
        renderItem={({ item, index }: ListRenderItemInfo<SectionedOption>) => (
          <View style={styles.section}>
            {item.sectionTitle !== undefined &&
              item.sectionTitle !==
                matchingOptions[index - 1]?.sectionTitle && (
                <View style={styles.heading}>
                  <SectionHeading title={item.sectionTitle} />
                </View>
              )}
            <ClosingOptionRow option={item} onClose={onClose} />
          </View>
        )}
        ListEmptyComponent={<NoResultsState query={query} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingTop: 4, paddingBottom: bottom + 8 }}
      />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  heading: { paddingVertical: 8, paddingHorizontal: 4 },
});
