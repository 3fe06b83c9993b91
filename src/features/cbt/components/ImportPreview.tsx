import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useBackButton } from '../../../hooks/useBackButton';
import type { AikenProblem } from '../aiken/parseAiken';
import type { ImportPlan } from '../importQuestions';
import { MAX_LENGTHS } from '../questions';
import type { Question } from '../schemas';
import { CardList } from './CardList';
import { ReviewCard } from './ReviewCard';
import { TestCoverCard } from './TestCoverCard';

interface ImportPreviewProps {
  plan: ImportPlan;
  onImport(): Promise<void>;
  onBack(): void;
}

export function ImportPreview({
  plan,
  onImport,
  onBack,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  const { source, settings, questions, problems } = plan;
  const importAction = useAsyncAction(onImport);
  useBackButton(onBack);

  function renderItem({
    item,
    index,
  }: {
    item: AikenProblem | Question;
    index: number;
  }): ReactElement {
    return 'code' in item ? (
      <ProblemCard problem={item} />
    ) : (
      <ReviewCard question={item} number={index - problems.length + 1} />
    );
  }

  return (
    <Screen
      title={t('common:preview')}
      startAction={{
        icon: 'chevron-back',
        label: t('common:back'),
        onPress: onBack,
      }}
      footer={
        questions.length > 0 && (
          <Button
            isExpanded
            label={t('import.confirm', { count: questions.length })}
            isBusy={importAction.isPending}
            onPress={importAction.run}
          />
        )
      }
    >
      <CardList
        data={settings.isExamMode ? [] : [...problems, ...questions]}
        renderItem={renderItem}
        header={
          source === 'testFile' ? (
            <TestCoverCard
              settings={settings}
              questionCount={questions.length}
              examInstructions={t('import.examInstructions')}
            />
          ) : (
            <ProblemSummary problemCount={problems.length} onEdit={onBack} />
          )
        }
      />
    </Screen>
  );
}

function ProblemSummary({
  problemCount,
  onEdit,
}: {
  problemCount: number;
  onEdit(): void;
}): ReactNode {
  const { t } = useTranslation(['cbt', 'common']);
  return problemCount === 0 ? (
    <Notice
      tone="success"
      icon="checkmark-circle-outline"
      message={t('import.noProblems')}
    />
  ) : (
    <Notice
      tone="danger"
      message={t('import.problems', { count: problemCount })}
      action={{ label: t('common:edit'), onPress: onEdit }}
    />
  );
}

function ProblemCard({ problem }: { problem: AikenProblem }): ReactNode {
  const { t } = useTranslation('cbt');
  return (
    <Card>
      <Row gap={8}>
        <Badge
          tone="danger"
          label={t('import.line', { number: problem.line.lineNumber })}
        />
        <Column isExpanded>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {problem.line.text}
          </AppText>
        </Column>
      </Row>
      <AppText variant="supporting">
        {t(`problems.${problem.code}`, MAX_LENGTHS)}
      </AppText>
    </Card>
  );
}
