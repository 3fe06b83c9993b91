import type { ComponentType, ReactNode } from 'react';
import type { ApiClient } from '../api/apiClient';
import type {
  Archives,
  DocumentPicker,
  FileSystem,
  ImagePicker,
  Sharing,
} from './fileTypes';
import type {
  PageLoaderProps,
  PdfRenderer,
  PdfViewProps,
  WebResources,
  WebViewProps,
} from './webTypes';

/** A call accepts at most 500 keys, and a value is at most 1 MB. */
export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: stores every entry or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  openDatabase(name: string): KeyValueDatabase;
}

export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Applies `preference` to what the system draws: its bars, dialogs and text selection menus. */
  setTheme(preference: ThemePreference): void;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Queries the system again and notifies the listeners. */
  refreshState(): Promise<void>;
}

export interface Haptics {
  triggerLightImpact(): void;
}

export interface DeviceLocale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** ISO 4217 code of the phone's region. */
  getCurrencyCode(): string;
}

export interface Links {
  /** Opens `url` in the app that the system assigns to it. */
  openUrl(url: string): Promise<void>;
}

export interface UncaughtErrors {
  /** Calls `listener`, which must not reject, before the app crashes. Returns the unsubscribe function. */
  subscribe(listener: (error: unknown) => Promise<void>): () => void;
}

export type LayoutDirection = 'ltr' | 'rtl';

/** A view that fills its parent and lays out its descendants in `direction`. */
export interface LayoutDirectionViewProps {
  direction: LayoutDirection;
  children: ReactNode;
}

/** A modal date picker that is visible while it is mounted. */
export interface DatePickerProps {
  /** Initially selected calendar date, as YYYY-MM-DD. */
  value: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Receives a calendar date, as YYYY-MM-DD. */
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface Services {
  api: ApiClient;
  appearance: Appearance;
  archives: Archives;
  clipboard: Clipboard;
  connectivity: Connectivity;
  documentPicker: DocumentPicker;
  files: FileSystem;
  haptics: Haptics;
  imagePicker: ImagePicker;
  links: Links;
  locale: DeviceLocale;
  pdfRenderer: PdfRenderer;
  secrets: SecretStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  uncaughtErrors: UncaughtErrors;
  webResources: WebResources;
  DatePicker: ComponentType<DatePickerProps>;
  LayoutDirectionView: ComponentType<LayoutDirectionViewProps>;
  PageLoader: ComponentType<PageLoaderProps>;
  PdfView: ComponentType<PdfViewProps>;
  WebView: ComponentType<WebViewProps>;
}
