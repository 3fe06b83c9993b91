import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { DirectionView } from '../../../components/DirectionView';
import { getReadingStyle } from '../../../theme/typography';
import { getArabicStyle } from './arabicStyle';

interface ExcerptProps {
  isArabic?: boolean;
  numberOfLines: number;
  children: ReactNode;
}

/** A few lines of a book, shown outside the reader. */
export function Excerpt({
  isArabic = false,
  ...textProps
}: ExcerptProps): ReactNode {
  return (
    <DirectionView direction={isArabic ? 'rtl' : 'ltr'}>
      <AppText
        color="textSecondary"
        style={isArabic ? getArabicStyle(20) : getReadingStyle(15)}
        {...textProps}
      />
    </DirectionView>
  );
}
