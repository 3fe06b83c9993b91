import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { getChapter } from '../content/catalog';
import { formatLocation } from '../content/locations';
import { describeSurah } from '../labels';
import { openReader } from '../openReader';
import type { TextLocation } from '../schemas';
import { getArabicStyle } from './arabicStyle';
import { NumberStar } from './NumberStar';

export type QuranDivision = 'surah' | 'juz';

interface QuranDivisionRowProps {
  division: QuranDivision;
  /** One-based number of the surah or juz. */
  number: number;
  startLocation: TextLocation;
}

export function QuranDivisionRow({
  division,
  number,
  startLocation,
}: QuranDivisionRowProps): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const surah = getChapter(startLocation);
  const reference = formatLocation(startLocation);
  return (
    <ListRow
      title={division === 'juz' ? t('quran.juzNumber', { number }) : reference}
      subtitle={division === 'juz' ? reference : describeSurah(surah)}
      startContent={<NumberStar value={number} />}
      endContent={
        <AppText maxFontSizeMultiplier={1.3} style={getArabicStyle(20)}>
          {surah.arabicTitle}
        </AppText>
      }
      onPress={() => openReader(navigation, startLocation)}
    />
  );
}
