import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/ScreenList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { TEXT_VARIANTS } from '../../../theme/typography';
import { BibleEditionPicker } from '../components/BibleEditionPicker';
import { ContinueReadingCard } from '../components/ContinueReadingCard';
import { GutterView } from '../components/GutterView';
import { TabScreen } from '../components/TabScreen';
import { listBooks } from '../content/catalog';
import { TESTAMENTS, type Testament } from '../content/contentTypes';

export function BibleTabScreen(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useAppNavigation();
  const [testament, setTestament] = useState<Testament>('old');
  const books = useMemo(
    () => listBooks('bible').filter(book => book.testament === testament),
    [testament],
  );
  return (
    <TabScreen collection="bible">
      <ScreenList
        data={books}
        ListHeaderComponent={
          <>
            <ContinueReadingCard collection="bible" />
            <GutterView>
              <SegmentedControl<Testament>
                label={t('bible.testament')}
                segments={TESTAMENTS.map(value => ({
                  value,
                  label: t(`bible.testaments.${value}`),
                }))}
                selectedValue={testament}
                onChange={setTestament}
              />
              <BibleEditionPicker />
            </GutterView>
          </>
        }
        renderItem={({ item: book }) => (
          <ListRow
            hasChevron
            title={book.title}
            titleStyle={TEXT_VARIANTS.reading}
            endContent={
              <AppText variant="caption" color="textMuted">
                {t('chapterCount', { count: book.chapters.length })}
              </AppText>
            }
            onPress={() =>
              navigation.navigate('LibraryBook', { bookId: book.id })
            }
          />
        )}
      />
    </TabScreen>
  );
}
