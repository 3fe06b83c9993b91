import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useUnreadCounts } from '../queries/requests';
import { InstructorList } from './InstructorList';
import { ListTabs } from './ListTabs';
import { RequestList } from './RequestList';

type StudentTab = 'instructors' | 'requests';

export function StudentHome(): ReactNode {
  const { t } = useTranslation('connect');
  const { messageCount } = useUnreadCounts();
  const [tab, setTab] = useState<StudentTab>(
    messageCount > 0 ? 'requests' : 'instructors',
  );
  const tabs = (
    <ListTabs<StudentTab>
      tabs={[
        { value: 'instructors', label: t('tabs.instructors') },
        { value: 'requests', label: t('tabs.requests'), count: messageCount },
      ]}
      selectedValue={tab}
      onChange={setTab}
    />
  );
  if (tab === 'instructors') {
    return <InstructorList tabs={tabs} />;
  }
  return (
    <RequestList
      tabs={tabs}
      emptyState={
        <EmptyState
          icon="paper-plane-outline"
          title={t('empty.sent.title')}
          description={t('empty.sent.description')}
          action={{
            label: t('empty.sent.action'),
            onPress: () => setTab('instructors'),
          }}
        />
      }
    />
  );
}
