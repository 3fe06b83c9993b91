import type { IconName } from '../../../components/Icon';
import type { StockMove } from '../schemas';

export const MOVE_ICONS: Record<StockMove['kind'], IconName> = {
  in: 'arrow-down-outline',
  out: 'arrow-up-outline',
  adjust: 'calculator-outline',
};
