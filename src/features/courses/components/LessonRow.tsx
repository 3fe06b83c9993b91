import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Column } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumber } from '../../../i18n/formatters';
import { TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import { useBestQuizScore } from '../../cbt';
import type { Lesson } from '../content/contentTypes';
import { openLesson } from '../openLesson';

interface LessonRowProps {
  lesson: Lesson;
  isDone: boolean;
  isCurrent: boolean;
}

export function LessonRow(props: LessonRowProps): ReactNode {
  const { lesson, isDone, isCurrent } = props;
  const { t } = useTranslation('courses');
  const navigation = useAppNavigation();
  const bestScore = useBestQuizScore(lesson.quizTestId);
  const details = [
    isDone && t('lesson.done'),
    t('minutes', { minutes: lesson.readingMinutes }),
    bestScore !== null && t('quiz.score', { score: bestScore }),
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[formatNumber(lesson.number), lesson.title, ...details].join(
        ', ',
      )}
      onPress={() => openLesson(navigation, lesson.id)}
      style={styles.row}
    >
      <LessonMarker {...props} />
      <Column isExpanded>
        <AppText variant={isCurrent ? 'bodyStrong' : 'body'}>
          {lesson.title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </Column>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

function LessonMarker({
  lesson,
  isDone,
  isCurrent,
}: LessonRowProps): ReactNode {
  const { colors } = useTheme();
  const unfinishedTone = isCurrent ? 'learning' : 'neutral';
  const { foreground, background } = TONES[isDone ? 'success' : unfinishedTone];
  return (
    <View style={[styles.marker, { backgroundColor: colors[background] }]}>
      {isDone ? (
        <Icon name="checkmark" size={18} color={foreground} />
      ) : (
        <AppText variant="labelStrong" color={foreground}>
          {formatNumber(lesson.number)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
  marker: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
