import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatRelativeDay } from '../../../i18n/formatters';
import type { Colors } from '../../../theme/colors';
import { useStyles } from '../../../theme/useStyles';
import { parseCalendarDate } from '../../../utils/calendarDate';
import { DEFAULT_PRIORITY, type Todo } from '../schemas';
import { useDeleteTodos } from '../useDeleteTodos';
import { TodoCheckbox } from './TodoCheckbox';

interface TodoRowProps {
  todo: Todo;
  today: string;
  onToggle(): Promise<void>;
  onEdit(): void;
}

export function TodoRow({
  todo,
  today,
  onToggle,
  onEdit,
}: TodoRowProps): ReactNode {
  const { t } = useTranslation(['todos', 'common']);
  const styles = useStyles(createStyles);
  const toggleAction = useAsyncAction(onToggle);
  const deleteAction = useAsyncAction(useDeleteTodos());
  const { title, due, priority, done } = todo;
  return (
    <ListRow
      title={title}
      titleStyle={done && styles.doneTitle}
      subtitle={
        due !== null &&
        due !== today &&
        formatRelativeDay(parseCalendarDate(due))
      }
      startControl={<TodoCheckbox todo={todo} onPress={toggleAction.run} />}
      endContent={
        !done &&
        priority !== DEFAULT_PRIORITY && (
          <Badge
            label={t(`priorities.${priority}`)}
            tone={priority < DEFAULT_PRIORITY ? 'danger' : 'neutral'}
          />
        )
      }
      swipeActions={[
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          color: 'danger',
          onPress: () => deleteAction.run([todo]),
        },
      ]}
      onPress={onEdit}
    />
  );
}

function createStyles(colors: Colors) {
  return StyleSheet.create({
    doneTitle: { color: colors.textMuted, textDecorationLine: 'line-through' },
  });
}
