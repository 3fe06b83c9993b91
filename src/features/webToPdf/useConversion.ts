import { useEffect, useRef, useState } from 'react';
import type { PageLoaderProps } from '../../services/webTypes';
import { useStores } from '../../storage/StoresContext';
import {
  createPdf,
  type ConversionResult,
  type ConversionStage,
} from './conversion/createPdf';
import type { PdfLayout } from './conversion/snapshotProtocol';

export interface ConversionProgress {
  url: string;
  stage: ConversionStage;
}

interface Conversion {
  /** Null unless a conversion is running. */
  progress: ConversionProgress | null;
  /** While this is set, the caller must render a `PageLoader` with it. */
  pageLoaderProps: PageLoaderProps | null;
  /** Why the last conversion failed, or null. */
  error: unknown;
  /** Resolves to null when the conversion fails or is cancelled. */
  startConversion(
    url: string,
    layout: PdfLayout,
  ): Promise<ConversionResult | null>;
  cancelConversion(): void;
}

/** Holds the state of one conversion at a time, and cancels it when the caller unmounts. */
export function useConversion(): Conversion {
  const stores = useStores();
  const [progress, setProgress] = useState<ConversionProgress | null>(null);
  const [pageLoaderProps, setPageLoaderProps] =
    useState<PageLoaderProps | null>(null);
  const [error, setError] = useState<unknown>(null);
  const controller = useRef<AbortController>(null);

  function cancelConversion(): void {
    controller.current?.abort();
  }
  useEffect(() => cancelConversion, []);

  function openPage(props: PageLoaderProps): () => void {
    setPageLoaderProps(props);
    return () => setPageLoaderProps(null);
  }

  async function startConversion(
    url: string,
    layout: PdfLayout,
  ): Promise<ConversionResult | null> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setError(null);
    try {
      const result = await createPdf(
        stores,
        { url, layout, signal, openPage },
        stage => setProgress({ url, stage }),
      );
      return signal.aborted ? null : result;
    } catch (conversionError) {
      setError(signal.aborted ? null : conversionError);
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    progress,
    pageLoaderProps,
    error,
    startConversion,
    cancelConversion,
  };
}
