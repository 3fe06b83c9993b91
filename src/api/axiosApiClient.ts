import axios from 'axios';
import { convertPathToUri } from '../services/native/fileUri';
import type { ApiClient, UploadFile } from './apiClient';
import { ApiUnreachableError } from './apiErrors';

/** React Native's FormData streams the file at `uri` from disk. */
interface NativeFilePart {
  uri: string;
  name: string;
  type: string;
}

type FilePart = NativeFilePart | Blob;

interface AxiosApiClientOptions {
  /** Has no trailing slash. */
  baseUrl: string;
  createFilePart(file: UploadFile): FilePart | Promise<FilePart>;
}

export function createNativeFilePart(file: UploadFile): NativeFilePart {
  return {
    uri: convertPathToUri(file.path),
    name: file.fileName,
    type: file.mimeType,
  };
}

export function createAxiosApiClient({
  baseUrl,
  createFilePart,
}: AxiosApiClientOptions): ApiClient {
  const httpClient = axios.create({
    baseURL: baseUrl,
    validateStatus: () => true,
    // React Native attaches stored cookies by default, which would identify the caller.
    withCredentials: false,
  });

  async function createFormData(file: UploadFile): Promise<FormData> {
    const formData = new FormData();
    formData.append('file', (await createFilePart(file)) as Blob);
    return formData;
  }

  return {
    baseUrl,

    async sendRequest({ method, path, query, headers, body, file, signal }) {
      const data = file ? await createFormData(file) : body;
      try {
        const response = await httpClient.request<unknown>({
          method,
          url: path,
          params: query,
          headers,
          data,
          signal,
        });
        return { status: response.status, body: response.data };
      } catch (error) {
        throw axios.isAxiosError(error)
          ? new ApiUnreachableError(`Request failed with code ${error.code}`)
          : error;
      }
    },

    openSocket(path, listeners) {
      const socket = new WebSocket(baseUrl.replace(/^http/, 'ws') + path);
      socket.onopen = () => listeners.onOpen();
      socket.onmessage = event => listeners.onMessage(event.data);
      socket.onclose = () => listeners.onClose();
      return socket;
    },
  };
}
