import type { IconName } from '../../../components/Icon';
import type { StockMove } from '../schemas';

export const MOVE_ICONS: Record<StockMove['kind'], IconName> = {
  in: 'add-circle-outline',
  out: 'remove-circle-outline',
  adjust: 'calculator-outline',
};
