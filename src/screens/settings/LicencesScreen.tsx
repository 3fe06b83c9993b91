import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeading } from '../../components/SectionHeading';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import credits from '../../generated/credits/credits.json';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';

type Credit = (typeof credits.content)[number];

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  const openUrlAction = useAsyncAction(links.openUrl);
  const [openCredit, setOpenCredit] = useState<Credit | null>(null);
  return (
    <Screen title={t('licences.title')}>
      <ScreenList
        data={[
          t('licences.content'),
          ...credits.content,
          t('licences.software'),
          ...credits.software,
        ]}
        getItemType={item => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading isInList title={item} />
          ) : (
            <ListRow
              hasChevron
              title={item.name}
              subtitle={item.licence}
              onPress={() => setOpenCredit(item)}
            />
          )
        }
      />
      {openCredit && (
        <Sheet title={openCredit.name} onClose={() => setOpenCredit(null)}>
          <Column style={{ direction: 'ltr' }}>
            <AppText variant="supporting" color="textSecondary">
              {openCredit.notice}
            </AppText>
          </Column>
          <Button
            variant="secondary"
            icon="open-outline"
            label={new URL(openCredit.url).hostname}
            onPress={() => openUrlAction.run(openCredit.url)}
          />
        </Sheet>
      )}
    </Screen>
  );
}
