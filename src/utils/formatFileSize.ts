const BYTES_PER_KILOBYTE = 1024;

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KILOBYTE);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}
