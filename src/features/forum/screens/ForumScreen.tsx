import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { NoResultsState } from '../../../components/NoResultsState';
import { Screen } from '../../../components/Screen';
import { SearchPill } from '../../../components/SearchPill';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useAppStore } from '../../../storage/StoresContext';
import {
  listUnsentItems,
  requireMembership,
  ResourceList,
  useAccountButton,
} from '../../members';
import { QueuedPostCard } from '../components/QueuedPostCard';
import { TopicRow } from '../components/TopicRow';
import { createPostOutbox } from '../postOutbox';
import { useTopicList, type ListedTopic } from '../useTopicList';

const SEARCH_DELAY_MS = 400;

export const ForumScreen = requireMembership(Forum);

function Forum(): ReactNode {
  const { t } = useTranslation('forum');
  const navigation = useAppNavigation();
  const accountButton = useAccountButton();
  const [query, setQuery] = useState('');
  const search = useDebouncedValue(query.trim(), SEARCH_DELAY_MS);
  const topics = useTopicList(search);
  const queuedPosts = useAppStore(createPostOutbox, state => state.records);
  const unsentPosts =
    search === '' ? listUnsentItems(queuedPosts, topics.value) : [];
  const listRef = useRef<FlashListRef<ListedTopic>>(null);

  // The new topic will appear at the top of the unfiltered list.
  function startTopic(): void {
    setQuery('');
    listRef.current?.scrollToTop();
    navigation.navigate('ForumNewTopic');
  }

  const firstUseState = unsentPosts.length === 0 && (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty.title')}
      description={t('empty.description')}
      action={{ label: t('empty.action'), onPress: startTopic }}
    />
  );

  return (
    <Screen
      title={t('title')}
      actions={[accountButton]}
      footer={
        <>
          <SearchPill
            label={t('search')}
            query={query}
            onQueryChange={setQuery}
          />
          <IconButton
            variant="floating"
            icon="add"
            label={t('newTopic.title')}
            onPress={startTopic}
          />
        </>
      }
    >
      <ResourceList
        key={search}
        ref={listRef}
        resource={topics}
        header={unsentPosts.map(post => (
          <QueuedPostCard key={post.id} isSummary post={post} />
        ))}
        renderItem={topic => <TopicRow topic={topic} />}
        emptyState={
          search === '' ? firstUseState : <NoResultsState query={search} />
        }
      />
    </Screen>
  );
}
