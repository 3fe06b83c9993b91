import { useId, useLayoutEffect, useMemo, useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../utils/createRequiredContext';

interface Overlays {
  setOverlay(id: string, node: ReactNode): void;
  removeOverlay(id: string): void;
}

const [OverlaysContext, useOverlays] =
  createRequiredContext<Overlays>('OverlaysContext');
export { useOverlays };

/**
 * Draws sheets and dialogs above `children`, and hides all but the top layer
 * from screen readers. A native Modal would cover toasts, and iOS cannot
 * present the share sheet or a picker while one is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [nodes, setNodes] = useState(new Map<string, ReactNode>());
  const overlays = useMemo<Overlays>(
    () => ({
      setOverlay: (id, node) =>
        setNodes(current => new Map(current).set(id, node)),
      removeOverlay: id =>
        setNodes(
          current => new Map([...current].filter(([key]) => key !== id)),
        ),
    }),
    [],
  );
  return (
    <OverlaysContext value={overlays}>
      <View
        collapsable={false}
        aria-hidden={nodes.size > 0}
        style={styles.content}
      >
        {children}
      </View>
      {[...nodes].map(([id, node], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < nodes.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {node}
        </View>
      ))}
    </OverlaysContext>
  );
}

/** Renders `children` in the `OverlayProvider`, outside the contexts of the calling screen. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  const id = useId();
  const { setOverlay, removeOverlay } = useOverlays();
  // A layout effect updates controlled inputs within the same frame.
  useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
  useLayoutEffect(() => () => removeOverlay(id), [removeOverlay, id]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
