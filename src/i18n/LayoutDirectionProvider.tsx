import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { i18n } from './i18n';
import { LayoutDirectionContext } from './useLayoutDirection';

/** Lays out its descendants in the direction of the interface language. */
export function LayoutDirectionProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { LayoutDirectionView } = useServices();
  const direction = useTranslation('common', { i18n }).i18n.dir();
  return (
    <LayoutDirectionContext value={direction}>
      <LayoutDirectionView direction={direction}>
        {children}
      </LayoutDirectionView>
    </LayoutDirectionContext>
  );
}
