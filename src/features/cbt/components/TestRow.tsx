import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { requiresLock } from '../examLockStore';
import { describeTest } from '../formatters';
import { useDeleteTest } from '../hooks/useDeleteTest';
import { useExamLock, useSession } from '../hooks/useRecords';
import type { Test } from '../schemas';
import { hasExpired } from '../timer';

export function TestRow({ test }: { test: Test }): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const navigation = useAppNavigation();
  const session = useSession(test.id);
  const isLocked = useExamLock(test.id) !== undefined;
  const deleteTest = useDeleteTest(test);

  function openTest(): void {
    navigation.navigate('CbtTest', { testId: test.id });
    if (session && (isLocked || !requiresLock(test))) {
      navigation.navigate('CbtSession', { testId: test.id });
    }
  }

  return (
    <ListRow
      hasChevron
      title={test.title}
      subtitle={describeTest(test.questionIds.length, test.timeLimitMin)}
      startContent={
        <IconTile
          icon={
            isLocked || test.isImportedExam
              ? 'lock-closed-outline'
              : 'timer-outline'
          }
          tone="learning"
        />
      }
      endContent={
        session ? (
          <Badge
            tone="learning"
            label={t(
              hasExpired(session) ? 'session.timeIsUp' : 'list.inProgress',
            )}
          />
        ) : (
          test.isExamMode && <Badge label={t('list.exam')} />
        )
      }
      swipeActions={
        isLocked
          ? undefined
          : [
              {
                label: t('common:delete'),
                icon: 'trash-outline',
                color: 'danger',
                onPress: deleteTest,
              },
            ]
      }
      onPress={openTest}
    />
  );
}
