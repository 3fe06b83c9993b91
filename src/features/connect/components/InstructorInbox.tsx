import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUnreadCounts } from '../queries/requests';
import { ListTabs } from './ListTabs';
import { RequestList } from './RequestList';

type InboxTab = 'inbox' | 'pending';

export function InstructorInbox(): ReactNode {
  const { t } = useTranslation(['connect', 'members']);
  const navigation = useAppNavigation();
  const { messageCount, pendingRequestCount } = useUnreadCounts();
  const [tab, setTab] = useState<InboxTab>('inbox');
  return (
    <RequestList
      status={tab === 'pending' ? 'pending' : undefined}
      tabs={
        <ListTabs<InboxTab>
          tabs={[
            { value: 'inbox', label: t('tabs.inbox'), count: messageCount },
            {
              value: 'pending',
              label: t('tabs.pending'),
              count: pendingRequestCount,
            },
          ]}
          selectedValue={tab}
          onChange={setTab}
        />
      }
      emptyState={
        <EmptyState
          icon="file-tray-outline"
          title={t('empty.received.title')}
          description={t('empty.received.description')}
          action={{
            label: t('members:account.edit'),
            onPress: () => navigation.navigate('MemberEditor'),
          }}
        />
      }
    />
  );
}
