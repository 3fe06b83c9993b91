import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ContinueReadingCard } from '../components/ContinueReadingCard';
import { GutterView } from '../components/GutterView';
import {
  QuranDivisionRow,
  type QuranDivision,
} from '../components/QuranDivisionRow';
import { TabScreen } from '../components/TabScreen';
import { getBook, getCatalog, QURAN_BOOK_ID } from '../content/catalog';
import type { TextLocation } from '../schemas';

function listStartLocations(division: QuranDivision): TextLocation[] {
  const starts =
    division === 'juz'
      ? getCatalog().juzStarts
      : getBook(QURAN_BOOK_ID).chapters.map((_, index) => ({
          chapter: index + 1,
        }));
  return starts.map(start => ({ bookId: QURAN_BOOK_ID, ...start }));
}

export function QuranTabScreen(): ReactNode {
  const { t } = useTranslation('library');
  const [division, setDivision] = useState<QuranDivision>('surah');
  const locations = useMemo(() => listStartLocations(division), [division]);
  return (
    <TabScreen collection="quran">
      <ScreenList
        data={locations}
        ListHeaderComponent={
          <>
            <ContinueReadingCard collection="quran" />
            <GutterView>
              <SegmentedControl<QuranDivision>
                label={t('quran.browseBy')}
                segments={[
                  { value: 'surah', label: t('quran.surah') },
                  { value: 'juz', label: t('quran.juz') },
                ]}
                selectedValue={division}
                onChange={setDivision}
              />
            </GutterView>
          </>
        }
        renderItem={({ item, index }) => (
          <QuranDivisionRow
            division={division}
            number={index + 1}
            startLocation={item}
          />
        )}
      />
    </TabScreen>
  );
}
