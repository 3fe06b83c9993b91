import type { IconName } from '../../components/Icon';
import { formatRelativeDay } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import type { Tone } from '../../theme/colors';
import { parseCalendarDate } from '../../utils/calendarDate';
import type { ReplyCard } from './engine';

const TOOL_ICONS = {
  todos: 'checkbox-outline',
  inventory: 'cube-outline',
} as const;

type CardOfType<Type> = Extract<ReplyCard, { type: Type }>;

interface CardAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Falsy entries are not shown. */
  details: (string | false | null | undefined)[];
}

function describeTodo({
  todo: { title, due, done },
  change,
}: CardOfType<'todo'>): CardAppearance {
  const toolName = i18n.t('todos:title');
  if (change?.type === 'deleteTodo') {
    return {
      icon: 'trash-outline',
      tone: 'neutral',
      title,
      details: [toolName, i18n.t('chat:cards.deleted')],
    };
  }
  const status = done
    ? i18n.t('todos:doneStatus')
    : due && formatRelativeDay(parseCalendarDate(due));
  return {
    icon: done ? 'checkmark-circle' : 'ellipse-outline',
    tone: 'work',
    title,
    details: [toolName, status],
  };
}

function describeItem({
  item: { name, qty },
  isLow,
  change,
}: CardOfType<'item'>): CardAppearance {
  return {
    icon: isLow ? 'alert-circle-outline' : 'cube-outline',
    tone: isLow ? 'danger' : 'work',
    title: name,
    details: [
      change?.type === 'moveStock' &&
        i18n.t(`chat:cards.stock.${change.kind}`, { qty: change.qty }),
      i18n.t('inventory:inStockCount', { qty }),
      isLow && i18n.t('chat:cards.low'),
    ],
  };
}

export function getCardAppearance(card: ReplyCard): CardAppearance {
  switch (card.type) {
    case 'todo':
      return describeTodo(card);
    case 'item':
      return describeItem(card);
    case 'passage':
      return {
        icon: 'book-outline',
        tone: 'learning',
        title: card.title,
        details: [i18n.t('library:title'), card.translationName],
      };
    case 'reading':
      return {
        icon: 'library-outline',
        tone: 'learning',
        title: card.title,
        details: [
          i18n.t('library:title'),
          i18n.t('chat:cards.readingTime', { minutes: card.readingMinutes }),
        ],
      };
    case 'lesson':
      return {
        icon: 'school-outline',
        tone: 'learning',
        title: card.title,
        details: [i18n.t('chat:cards.lesson'), card.courseTitle],
      };
    case 'tool':
      return {
        icon: TOOL_ICONS[card.tool],
        tone: 'work',
        title: i18n.t(`chat:cards.open.${card.tool}`),
        details: [],
      };
  }
}
