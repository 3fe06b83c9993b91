import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import type { Colors } from '../theme/colors';
import { FLOATING_CONTROL_SIZE, RADIUS } from '../theme/layout';
import { getFloatingSurface } from '../theme/shadows';
import { useStyles } from '../theme/useStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputAppearance } from './useInputAppearance';

const MAX_QUERY_LENGTH = 200;

interface SearchPillProps {
  /** The input's accessible name and placeholder. */
  label: string;
  query: string;
  onQueryChange(query: string): void;
  autoFocus?: boolean;
}

/** The search field of a screen's footer. */
export function SearchPill({
  label,
  query,
  onQueryChange,
  autoFocus,
}: SearchPillProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputAppearance = useInputAppearance(styles.input);
  return (
    <View style={styles.pill}>
      <Icon name="search-outline" size={18} color="textMuted" />
      <TextInput
        {...inputAppearance}
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onQueryChange}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('clearSearch')}
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    pill: {
      ...getFloatingSurface(colors),
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: 18,
      paddingEnd: 4,
      borderRadius: RADIUS.pill,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: FLOATING_CONTROL_SIZE,
      paddingHorizontal: 8,
    },
  });
}
