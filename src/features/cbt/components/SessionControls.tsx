import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { Session } from '../schemas';

interface SessionControlsProps {
  session: Session;
  onOpenGrid(): void;
  onToggleFlag(): void;
  onOpenPage(pageIndex: number): void;
  onSubmit(): void;
}

export function SessionControls({
  session: { pages, pageIndex },
  onOpenGrid,
  onToggleFlag,
  onOpenPage,
  onSubmit,
}: SessionControlsProps): ReactNode {
  const { t } = useTranslation('cbt');
  const isFlagged = pages[pageIndex]?.isFlagged;
  return (
    <>
      <IconButton
        variant="floating"
        icon="grid-outline"
        label={t('grid.title')}
        onPress={onOpenGrid}
      />
      <IconButton
        variant="floating"
        icon={isFlagged ? 'flag' : 'flag-outline'}
        color={isFlagged ? 'web' : 'text'}
        label={t(isFlagged ? 'session.unflag' : 'session.flag')}
        onPress={onToggleFlag}
      />
      <IconButton
        variant="floating"
        icon="arrow-back"
        label={t('session.previous')}
        isDisabled={pageIndex === 0}
        onPress={() => onOpenPage(pageIndex - 1)}
      />
      {pageIndex === pages.length - 1 ? (
        <Button isExpanded label={t('session.finish')} onPress={onSubmit} />
      ) : (
        <Button
          isExpanded
          label={t('session.next')}
          onPress={() => onOpenPage(pageIndex + 1)}
        />
      )}
    </>
  );
}
