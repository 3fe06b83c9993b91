import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactNode } from 'react';

interface PdfPageProps {
  page: PDFPageProxy;
  zoom: number;
}

/** Holds a canvas only while it is within one screen of the visible area. */
export function PdfPage({ page, zoom }: PdfPageProps): ReactNode {
  const paperRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const paper = paperRef.current;
    if (!paper) {
      return undefined;
    }
    const observer = new IntersectionObserver(
      entries => setIsNearViewport(entries.at(-1)?.isIntersecting ?? false),
      { root: paper.parentElement, rootMargin: '100%' },
    );
    observer.observe(paper);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const paper = paperRef.current;
    if (!paper || !isNearViewport) {
      paper?.replaceChildren();
      return undefined;
    }
    const pixelRatio = Math.max(devicePixelRatio, 2);
    const viewport = page.getViewport({
      scale: (paper.clientWidth * pixelRatio) / width,
    });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    const task = page.render({ canvas, viewport });
    // Cancelling the task rejects its promise.
    task.promise.then(
      () => paper.replaceChildren(canvas),
      () => undefined,
    );
    return () => task.cancel();
  }, [isNearViewport, page, width, zoom]);

  return (
    <div
      ref={paperRef}
      style={{
        width: `${zoom * 100}%`,
        aspectRatio: width / height,
        marginBottom: 8,
        overflow: 'hidden',
        background: 'white',
      }}
    />
  );
}
