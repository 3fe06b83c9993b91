import type { ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import type { SwipeAction } from '../../../components/SwipeRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatTimestamp } from '../../../i18n/formatters';
import { formatScore, getCandidateLabel } from '../formatters';
import type { Attempt } from '../schemas';

interface AttemptRowProps {
  attempt: Attempt;
  swipeActions?: SwipeAction[];
}

export function AttemptRow({
  attempt,
  swipeActions,
}: AttemptRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      key={attempt.id}
      hasChevron
      title={getCandidateLabel(attempt)}
      subtitle={formatTimestamp(attempt.startedAt)}
      endContent={
        <AppText variant="bodyStrong">{formatScore(attempt.score)}</AppText>
      }
      swipeActions={swipeActions}
      onPress={() =>
        navigation.navigate('CbtScore', {
          testId: attempt.testId,
          attemptId: attempt.id,
          origin: 'results',
        })
      }
    />
  );
}
