import type { ReplyCard } from '../../features/chat';
import { openLesson } from '../../features/courses';
import { openItem } from '../../features/inventory';
import { openReader } from '../../features/library';
import { openTodo } from '../../features/todos';
import type { AppNavigation } from '../../navigation/routes';

export function openCard(navigation: AppNavigation, card: ReplyCard): void {
  switch (card.type) {
    case 'todo':
      return openTodo(navigation, card.todo.id);
    case 'item':
      return openItem(navigation, card.item.id);
    case 'passage':
    case 'reading':
      return openReader(navigation, card.location);
    case 'lesson':
      return openLesson(navigation, card.lessonId);
    case 'tool':
      return navigation.navigate(card.tool === 'todos' ? 'Todos' : 'Inventory');
  }
}
