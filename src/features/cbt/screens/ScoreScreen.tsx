import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import type { RouteProps } from '../../../navigation/routes';
import { combineLoadStates } from '../../../storage/combineLoadStates';
import { useLoadState, useStores } from '../../../storage/StoresContext';
import { CardList } from '../components/CardList';
import { ReviewCard } from '../components/ReviewCard';
import { ScoreCard } from '../components/ScoreCard';
import {
  ImportedExamEndButtons,
  QuizEndButtons,
  TestEndButtons,
} from '../components/SessionEndButtons';
import { useAttempts, useTest } from '../hooks/useRecords';
import { shareResult } from '../sharing';
import { createTestStore } from '../testStore';

export function ScoreScreen({ route }: RouteProps<'CbtScore'>): ReactNode {
  const { t } = useTranslation('cbt');
  const { testId, attemptId, origin } = route.params;
  const stores = useStores();
  const { attempts, loadState: attemptLoadState } = useAttempts(testId);
  const loadState = combineLoadStates(
    attemptLoadState,
    useLoadState(createTestStore),
  );
  // A quiz has no test record.
  const test = useTest(testId);
  const [filter, setFilter] = useState<'all' | 'missed'>('all');
  const shareAction = useAsyncAction(shareResult);
  const attempt = attempts.find(({ id }) => id === attemptId);
  if (!attempt || loadState.status !== 'ready') {
    return <PendingScreen loadState={loadState} />;
  }

  const isCandidateView = origin !== 'results' || test?.isImportedExam;
  const isReviewHidden = test?.isExamMode && isCandidateView;
  const reviews = attempt.questions.map((question, index) => ({
    question,
    number: index + 1,
    answer: attempt.answers[index],
  }));
  const missedReviews = reviews.filter(
    ({ question, answer }) => answer !== question.correctIndex,
  );
  const filteredReviews = filter === 'all' ? reviews : missedReviews;
  const shareAttempt = () => shareAction.run(stores, attempt);
  const endButtons = test ? (
    <TestEndButtons test={test} />
  ) : (
    <QuizEndButtons attempt={attempt} />
  );

  return (
    <Screen
      title={attempt.title}
      actions={
        test && !test.isImportedExam
          ? [
              {
                icon: 'share-outline',
                label: t('score.share'),
                onPress: shareAttempt,
              },
            ]
          : undefined
      }
      footer={
        test?.isImportedExam ? (
          <ImportedExamEndButtons onShare={shareAttempt} />
        ) : (
          origin !== 'results' && endButtons
        )
      }
    >
      <CardList
        data={isReviewHidden ? [] : filteredReviews}
        renderItem={({ item }) => <ReviewCard {...item} />}
        header={
          <>
            {origin === 'timeout' && (
              <Notice
                tone="learning"
                icon="timer-outline"
                message={t('session.autoSubmitted')}
              />
            )}
            <ScoreCard attempt={attempt} />
            {isReviewHidden && (
              <Notice
                icon="eye-off-outline"
                message={t('score.reviewHidden')}
              />
            )}
            {!isReviewHidden && missedReviews.length > 0 && (
              <SegmentedControl<typeof filter>
                label={t('review.title')}
                segments={[
                  {
                    value: 'all',
                    label: t('review.all', { total: reviews.length }),
                  },
                  {
                    value: 'missed',
                    label: t('review.missed', { total: missedReviews.length }),
                  },
                ]}
                selectedValue={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
