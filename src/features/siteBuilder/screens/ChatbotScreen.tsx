import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { RouteProps } from '../../../navigation/routes';
import { GUTTER } from '../../../theme/layout';
import { BLOCK_ICONS } from '../components/blockIcons';
import { BotPairSheet } from '../components/BotPairSheet';
import { SiteLoader } from '../components/SiteLoader';
import type { BotPair, SiteProject } from '../schemas';

export function ChatbotScreen({ route }: RouteProps<'SiteChatbot'>): ReactNode {
  return (
    <SiteLoader siteId={route.params.siteId}>
      {site => <PairList site={site} />}
    </SiteLoader>
  );
}

function PairList({ site }: { site: SiteProject }): ReactNode {
  const { t } = useTranslation('siteBuilder');
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<{ pair?: BotPair } | null>(null);
  const hasPairs = site.botPairs.length > 0;
  const hasChatbotBlock = site.pages.some(page =>
    page.blocks.some(block => block.type === 'chatbot'),
  );

  return (
    <Screen
      title={t('block.types.chatbot.label')}
      footer={
        <>
          {hasPairs && (
            <Button
              variant="secondary"
              icon="play-outline"
              label={t('chatbot.try')}
              onPress={() =>
                navigation.navigate('SiteChatbotTest', { siteId: site.id })
              }
            />
          )}
          <Button
            isExpanded
            icon="add"
            label={t('chatbot.add')}
            onPress={() => setSheet({})}
          />
        </>
      }
    >
      <ScreenList
        gutter={GUTTER}
        data={site.botPairs}
        renderItem={({ item: pair }) => (
          <Card style={styles.item} onPress={() => setSheet({ pair })}>
            <AppText variant="bodyStrong">{pair.q}</AppText>
            <AppText
              variant="supporting"
              color="textSecondary"
              numberOfLines={3}
            >
              {pair.a}
            </AppText>
          </Card>
        )}
        ListHeaderComponent={
          hasPairs && !hasChatbotBlock ? (
            <View style={styles.item}>
              <Notice tone="web" message={t('chatbot.notOnAnyPage')} />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={BLOCK_ICONS.chatbot}
            title={t('chatbot.emptyTitle')}
            description={t('chatbot.emptyDescription')}
          />
        }
      />
      {sheet && (
        <BotPairSheet
          site={site}
          pair={sheet.pair}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ item: { gap: 4, marginBottom: 10 } });
