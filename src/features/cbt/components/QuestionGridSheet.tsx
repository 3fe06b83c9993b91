import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { formatNumber } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../../theme/layout';
import { useStyles } from '../../../theme/useStyles';
import type { Session } from '../schemas';

const CELL_MARGIN = 3;
const LEGEND = [
  { name: 'answered', icon: 'square', color: 'learning' },
  { name: 'unanswered', icon: 'square-outline', color: 'textMuted' },
  { name: 'flagged', icon: 'flag', color: 'web' },
] as const;

interface QuestionGridSheetProps {
  session: Session;
  onOpenPage(pageIndex: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function QuestionGridSheet({
  session,
  onOpenPage,
  onSubmit,
  onClose,
}: QuestionGridSheetProps): ReactNode {
  const { t } = useTranslation('cbt');
  const styles = useStyles(createStyles);
  const gridWidth = useScreenLayout().contentWidth - 2 * GUTTER;
  const columnCount = Math.floor(
    gridWidth / (MIN_TARGET_SIZE + 2 * CELL_MARGIN),
  );

  function renderCell(
    { questionIndex, isFlagged }: Session['pages'][number],
    pageIndex: number,
  ): ReactNode {
    const isAnswered = session.answers[questionIndex] !== null;
    const labelParts = [
      t('question.title', { number: pageIndex + 1 }),
      t(isAnswered ? 'grid.answered' : 'grid.unanswered'),
      isFlagged && t('grid.flagged'),
    ];
    return (
      <View
        key={pageIndex}
        style={{ width: Math.floor(gridWidth / columnCount) }}
      >
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={() => onOpenPage(pageIndex)}
          style={[
            styles.cell,
            isAnswered && styles.answeredCell,
            pageIndex === session.pageIndex && styles.currentCell,
          ]}
        >
          <AppText
            isCentered
            variant="labelStrong"
            color={isAnswered ? 'background' : 'text'}
          >
            {formatNumber(pageIndex + 1)}
          </AppText>
          {isFlagged && (
            <View style={styles.flag}>
              <Icon name="flag" size={11} color="web" />
            </View>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet title={t('grid.title')} onClose={onClose}>
      <Row isWrapping style={styles.legend}>
        {LEGEND.map(({ name, icon, color }) => (
          <Row key={name} gap={4}>
            <Icon name={icon} size={14} color={color} />
            <AppText variant="caption" color="textMuted">
              {t(`grid.${name}`)}
            </AppText>
          </Row>
        ))}
      </Row>
      <Row isWrapping>{session.pages.map(renderCell)}</Row>
      <Button label={t('session.finish')} onPress={onSubmit} />
    </Sheet>
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    legend: { columnGap: GUTTER, paddingHorizontal: CELL_MARGIN },
    cell: {
      minHeight: MIN_TARGET_SIZE,
      justifyContent: 'center',
      margin: CELL_MARGIN,
      borderWidth: 1,
      borderRadius: RADIUS.input,
      borderColor: colors.border,
    },
    answeredCell: {
      borderColor: colors.learning,
      backgroundColor: colors.learning,
    },
    currentCell: {
      borderWidth: 2,
      borderRadius: RADIUS.pill,
      borderColor: colors.text,
    },
    flag: {
      position: 'absolute',
      top: -5,
      end: -5,
      padding: 3,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.webTint,
    },
  });
}
