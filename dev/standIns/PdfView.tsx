import type { PDFPageProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { CSSProperties, ReactNode, UIEvent } from 'react';
import { useServices } from '../../src/services/ServicesContext';
import type { PdfViewProps } from '../../src/services/webTypes';
import { openPdfDocument } from './pdfJs';
import { PdfPage } from './PdfPage';
import { encodeContent } from './virtualFileSystem';

/** Draws the pages with pdf.js. Pinching and links work only on a phone. */
export function PdfView({
  path,
  accessibilityLabel,
  initialPageNumber,
  zoom,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  const pages = usePdfPages(path, onError);
  const scrollerRef = useRef<HTMLDivElement>(null);
  const scrolledPageCount = useRef(initialPageNumber - 1);
  const restoredScrollTop = useRef<number>(undefined);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (scroller && pages.length > 0) {
      scroller.scrollTop =
        (scrolledPageCount.current * scroller.scrollHeight) / pages.length;
      restoredScrollTop.current = scroller.scrollTop;
    }
  }, [pages, zoom]);

  function handleScroll(event: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight } = event.currentTarget;
    if (scrollTop === restoredScrollTop.current) {
      return;
    }
    restoredScrollTop.current = undefined;
    scrolledPageCount.current = (scrollTop * pages.length) / scrollHeight;
    const isAtEnd = scrollTop + clientHeight >= scrollHeight - 1;
    const nearestPageNumber = Math.round(scrolledPageCount.current) + 1;
    onPageChange(
      isAtEnd ? pages.length : Math.min(nearestPageNumber, pages.length),
    );
  }

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label={accessibilityLabel}
      tabIndex={0}
      dir="ltr"
      style={scrollerStyle}
      onScroll={handleScroll}
    >
      {pages.map(page => (
        <PdfPage key={page.pageNumber} page={page} zoom={zoom} />
      ))}
    </div>
  );
}

function usePdfPages(path: string, onError: () => void): PDFPageProxy[] {
  const { files } = useServices();
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    async function loadPages() {
      const content = await files.readFile(path, 'base64');
      const pdf = await openPdfDocument(encodeContent(content, 'base64'));
      const pagePromises = Array.from({ length: pdf.numPages }, (_, index) =>
        pdf.getPage(index + 1),
      );
      setPages(await Promise.all(pagePromises));
      return pdf;
    }
    const pdfPromise = loadPages().catch(() => handleError());
    return () => void pdfPromise.then(pdf => pdf?.destroy());
  }, [files, path]);

  return pages;
}

const scrollerStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  overflowAnchor: 'none',
};
