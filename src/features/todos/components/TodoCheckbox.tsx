import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { MIN_TARGET_SIZE, RADIUS } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';
import type { Todo } from '../schemas';

const PRIORITY_COLORS = { 1: 'danger', 2: 'work', 3: 'textMuted' } as const;

interface TodoCheckboxProps {
  todo: Todo;
  onPress(): void;
}

export function TodoCheckbox({ todo, onPress }: TodoCheckboxProps): ReactNode {
  const { colors } = useTheme();
  const color = colors[todo.done ? 'work' : PRIORITY_COLORS[todo.priority]];
  return (
    <Touchable
      role="checkbox"
      aria-label={todo.title}
      aria-checked={todo.done}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.ring,
          { borderColor: color },
          todo.done && { backgroundColor: color },
        ]}
      >
        {todo.done && <Icon name="checkmark" size={16} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
