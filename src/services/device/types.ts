import type { AxiosAdapter } from 'axios';

/** Keeps the session token in the platform's encrypted storage. */
export interface TokenService {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * Files in the app's private document directory. Every `path` is relative to that directory,
 * because iOS changes its absolute location when the app is updated.
 * Writes create missing parent directories.
 */
export interface FileService {
  hasFile(path: string): Promise<boolean>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Returns the size in bytes of a file or a directory tree, or 0 if `path` does not exist. */
  getSize(path: string): Promise<number>;
  /** Returns the names of the entries in a directory, or none if `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: string): Promise<void>;
  /**
   * Downloads to a temporary file and moves it to `path` on success. Rejects, leaving no partial
   * file, on an HTTP error, on abort, or when no data arrives for the request timeout.
   */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
}

export interface SharingService {
  /** Opens the system sheet that offers to open or share the file at a FileService `path`. */
  shareFile(path: string, options: { mimeType: string; title: string }): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens an http, https, mailto or tel `url` in the app that handles it. */
  openUrl(url: string): Promise<void>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number | null;
  /** Appends the file's content to a multipart body under `fieldName`. */
  appendToForm(formData: FormData, fieldName: string): void;
}

export type PhotoPickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface PickerService {
  /** Requests photo library permission, then opens the photo picker. */
  pickPhoto(): Promise<PhotoPickResult>;
  /** Returns null if the person cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
  openAppSettings(): Promise<void>;
}

export interface NetworkService {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Probes the server now, without waiting for the next scheduled probe. */
  refreshState(): void;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that the app needs from its platform. An entry point passes it to `App`. */
export interface Services {
  /** The API's origin and optional path prefix, with no trailing slash. */
  apiUrl: string;
  /** The HTTP transport. When undefined, axios uses the platform's. */
  httpAdapter?: AxiosAdapter;
  token: TokenService;
  files: FileService;
  sharing: SharingService;
  pickers: PickerService;
  network: NetworkService;
  playHaptic(kind: HapticKind): void;
  /** Has the screen reader, if one is on, speak `text`. */
  announceText(text: string): void;
}
