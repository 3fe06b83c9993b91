export type FileEncoding = 'utf8' | 'base64';

/**
 * Paths are absolute and have no URI scheme. Writes create missing parent directories and
 * replace an existing file, so `sourcePath` and `targetPath` must differ.
 */
export interface FileSystem {
  /** Persistent and private to the app. iOS relocates it on update, so it is never stored. */
  readonly documentDirectory: string;
  /** The system may empty it at any time. */
  readonly cacheDirectory: string;
  /** The result contains U+FFFD when `encoding` is utf8 and the file is not valid UTF-8. */
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  writeFile(
    path: string,
    content: string,
    encoding: FileEncoding,
  ): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  hasPath(path: string): Promise<boolean>;
  /** Returns the names of the direct entries, or none when `directory` is missing. */
  listDirectory(directory: string): Promise<string[]>;
  getFileSize(path: string): Promise<number>;
  /** Returns the SHA-256 digest of the file, in lowercase hexadecimal. */
  getFileHash(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI from which an `Image` can load the file. */
  getFileUri(path: string): Promise<string>;
}

export interface SharedFile {
  path: string;
  /** The name that the receiving app shows, with its extension. */
  fileName: string;
  mimeType: string;
}

/** Dismissing the share sheet is not an error. */
export interface Sharing {
  /** Shares a copy, so the caller may delete `file.path` once the promise resolves. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Archives {
  /** Puts the contents of `sourceDirectory` at the root of a new archive. */
  createZip(sourceDirectory: string, zipPath: string): Promise<void>;
  extractZip(zipPath: string, targetDirectory: string): Promise<void>;
  getUncompressedSize(zipPath: string): Promise<number>;
}

export type ImagePickerResult =
  /** `path` is temporary, and `width` can exceed `maxWidth` when the platform cannot resize the image. */
  | { status: 'picked'; path: string; width: number; height: number }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  pickImage(maxWidth: number): Promise<ImagePickerResult>;
}

export interface PickedDocument {
  /** A temporary copy in the cache directory. */
  path: string;
  fileName: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
