import type { Command } from './command';
import { quiz } from './courses/quiz';
import { stockDetails } from './inventory/stockDetails';
import { stockLevels } from './inventory/stockLevels';
import { stockMoves } from './inventory/stockMoves';
import { arithmetic } from './knowledge/arithmetic';
import { calendar } from './knowledge/calendar';
import { countries } from './knowledge/countries';
import { definitions } from './knowledge/definitions';
import { units } from './knowledge/units';
import { readings } from './library/readings';
import { scripture } from './library/scripture';
import { todoAdding } from './todos/todoAdding';
import { todoChanges } from './todos/todoChanges';
import { todoListing } from './todos/todoListing';
import { undo } from './undo';

/** By the name of their file in content/commands. The first that returns a result wins. */
export const COMMANDS: Record<string, Command> = {
  undo,
  arithmetic,
  units,
  calendar,
  stockMoves,
  todoListing,
  todoAdding,
  todoChanges,
  scripture,
  readings,
  quiz,
  countries,
  stockDetails,
  stockLevels,
  definitions,
};
