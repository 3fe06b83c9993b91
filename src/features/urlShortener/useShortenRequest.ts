import { callApi } from '../../api/callApi';
import { useToolRequest, type ToolRequest } from '../../api/useToolRequest';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../storage/StoresContext';
import { createLinkStore } from './linkStore';
import type { LinkUrls } from './schemas';

/** Shortens a URL and adds it to the history. The link is returned even when that write fails. */
export function useShortenRequest(): ToolRequest<string, LinkUrls> {
  const { api } = useServices();
  const { showError } = useToast();
  const addEntry = useAppStore(createLinkStore, state => state.addEntry);
  return useToolRequest(async (longUrl: string, signal) => {
    const { shortUrl } = await callApi(api, 'shortenUrl', {
      body: { longUrl },
      signal,
    });
    await addEntry({ longUrl, shortUrl }).catch(showError);
    return { longUrl, shortUrl };
  });
}
