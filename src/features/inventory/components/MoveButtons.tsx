import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { StockMove } from '../schemas';
import { MOVE_ICONS } from './moveIcons';

/** The width that three labelled buttons need at the default text size. */
const MIN_LABELLED_WIDTH = 375;

export function MoveButtons({
  onSelect,
}: {
  onSelect(kind: StockMove['kind']): void;
}): ReactNode {
  const { t } = useTranslation('inventory');
  const { width, fontScale } = useWindowDimensions();
  const countProps = {
    label: t('kinds.adjust'),
    onPress: () => onSelect('adjust'),
  };
  return (
    <>
      {width >= MIN_LABELLED_WIDTH * fontScale ? (
        <Button variant="secondary" {...countProps} />
      ) : (
        <IconButton
          variant="floating"
          icon={MOVE_ICONS.adjust}
          {...countProps}
        />
      )}
      <Button
        isExpanded
        variant="secondary"
        label={t('kinds.in')}
        onPress={() => onSelect('in')}
      />
      <Button
        isExpanded
        label={t('kinds.out')}
        onPress={() => onSelect('out')}
      />
    </>
  );
}
