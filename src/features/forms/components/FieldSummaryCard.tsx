import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { LabeledBar } from '../../../components/LabeledBar';
import { ProgressRing } from '../../../components/ProgressRing';
import { Column, Row } from '../../../components/Stack';
import { StatisticRow } from '../../../components/StatisticRow';
import { formatNumber } from '../../../i18n/formatters';
import { formatAnswer, joinAnswers } from '../formatters';
import type { Answer, FieldType, FormField, FormResponse } from '../schemas';
import { countChoices, listAnswers, summarizeNumbers } from '../summary';

const LATEST_ANSWER_COUNT = 3;
const NUMBER_STATISTICS = ['lowest', 'highest', 'total'] as const;

interface SummaryProps {
  field: FormField;
  /** Newest first, and never empty. */
  answers: Answer[];
}

const SUMMARY_COMPONENTS: Record<FieldType, ComponentType<SummaryProps>> = {
  text: TextSummary,
  number: NumberSummary,
  date: DateSummary,
  choice: ChoiceSummary,
  checkbox: CheckboxSummary,
};

export function FieldSummaryCard({
  field,
  responses,
}: {
  field: FormField;
  responses: FormResponse[];
}): ReactNode {
  const { t } = useTranslation('forms');
  const answers = useMemo(
    () => listAnswers(field, responses),
    [field, responses],
  );
  const Summary = SUMMARY_COMPONENTS[field.type];
  return (
    <Card>
      <Column>
        <AppText role="heading" variant="bodyStrong">
          {field.label}
        </AppText>
        <AppText variant="metadata" color="textMuted">
          {t('summary.answered', {
            answerCount: answers.length,
            total: responses.length,
          })}
        </AppText>
      </Column>
      {answers.length > 0 && <Summary field={field} answers={answers} />}
    </Card>
  );
}

function TextSummary({ answers }: SummaryProps): ReactNode {
  const { t } = useTranslation('forms');
  return (
    <AppText variant="supporting" color="textSecondary" numberOfLines={4}>
      {t('summary.latestAnswers', {
        answers: joinAnswers(answers.slice(0, LATEST_ANSWER_COUNT)),
      })}
    </AppText>
  );
}

function NumberSummary({ answers }: SummaryProps): ReactNode {
  const { t } = useTranslation('forms');
  const summary = summarizeNumbers(answers.map(Number));
  return (
    <>
      <Column accessible>
        <AppText isCentered variant="metric">
          {formatNumber(summary.average)}
        </AppText>
        <AppText isCentered variant="metadata" color="textMuted">
          {t('summary.average')}
        </AppText>
      </Column>
      <StatisticRow
        statistics={NUMBER_STATISTICS.map(name => ({
          label: t(`summary.${name}`),
          value: formatNumber(summary[name]),
        }))}
      />
    </>
  );
}

function DateSummary({ field, answers }: SummaryProps): ReactNode {
  const { t } = useTranslation('forms');
  const earliest = answers.reduce((first, date) =>
    date < first ? date : first,
  );
  const latest = answers.reduce((last, date) => (date > last ? date : last));
  return (
    <StatisticRow
      statistics={[
        { label: t('summary.earliest'), value: formatAnswer(field, earliest) },
        { label: t('summary.latest'), value: formatAnswer(field, latest) },
      ]}
    />
  );
}

function ChoiceSummary({ field, answers }: SummaryProps): ReactNode {
  const { t } = useTranslation('forms');
  return (
    <Column gap={12}>
      {countChoices(field, answers).map(({ choice, count }) => (
        <LabeledBar
          key={choice}
          color="work"
          label={choice}
          progress={count / answers.length}
          valueText={`${formatNumber(count)} · ${t('summary.percentage', { fraction: count / answers.length })}`}
        />
      ))}
    </Column>
  );
}

function CheckboxSummary({ field, answers }: SummaryProps): ReactNode {
  const { t } = useTranslation('forms');
  const checkedCount = answers.filter(Boolean).length;
  const fraction = checkedCount / answers.length;
  return (
    <Row gap={12}>
      <ProgressRing
        size={84}
        thickness={8}
        color="work"
        label={field.label}
        progress={fraction}
      >
        <AppText variant="labelStrong">
          {t('summary.percentage', { fraction })}
        </AppText>
      </ProgressRing>
      <Column isExpanded>
        <StatisticRow
          statistics={[
            { label: t('yes'), value: formatNumber(checkedCount) },
            {
              label: t('no'),
              value: formatNumber(answers.length - checkedCount),
            },
          ]}
        />
      </Column>
    </Row>
  );
}
