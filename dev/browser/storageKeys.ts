/** The localStorage keys that the dev entry reads in a browser. End-to-end tests set them. */
export const STORAGE_KEYS = {
  token: 'pairvi.dev.token',
  apiUrl: 'pairvi.dev.apiUrl',
  /** LaunchOptions as JSON. They apply to the next page load only. */
  launchOptions: 'pairvi.dev.launchOptions',
  /** The value `denied` makes the photo picker report a denied permission. */
  photoPermission: 'pairvi.dev.photoPermission',
  /** The font scale that `Dimensions` reports from the next resize on. */
  fontScale: 'pairvi.dev.fontScale',
  /** A JSON array of SharingCall, appended to by the sharing stand-in. */
  sharingCalls: 'pairvi.dev.sharingCalls',
} as const;

export interface SharingCall {
  method: 'shareFile' | 'shareText' | 'copyText' | 'openUrl';
  /** The path, text or URL. */
  value: string;
}

/** The Cache Storage cache that holds the file stand-in's files. */
export const FILE_CACHE_NAME = 'pairvi.dev.files';

export function toFileCacheKey(path: string): string {
  return `/${encodeURIComponent(path)}`;
}

export function toFilePath(cacheUrl: string): string {
  return decodeURIComponent(new URL(cacheUrl).pathname.slice(1));
}
