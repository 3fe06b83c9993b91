import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

interface SectionHeadingProps {
  title: string;
  color?: ColorName;
  /** Adds the spacing of a heading between `ListRow`s. */
  isInList?: boolean;
}

export function SectionHeading({
  title,
  color = 'textMuted',
  isInList = false,
}: SectionHeadingProps): ReactNode {
  return (
    <AppText
      role="heading"
      variant="labelStrong"
      color={color}
      style={isInList && styles.inList}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  inList: { paddingTop: 18, paddingBottom: 4, paddingHorizontal: 18 },
});
