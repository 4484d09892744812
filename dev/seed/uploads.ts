export function createUpload(bytes: Uint8Array, fileName: string): FormData {
  const formData = new FormData();
  formData.append('file', new Blob([new Uint8Array(bytes)]), fileName);
  return formData;
}
