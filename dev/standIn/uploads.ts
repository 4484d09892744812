/** Returns a multipart body's text field. React Native's FormData has `getAll` but no `get`. */
export function readFormField(body: FormData, fieldName: string): string | undefined {
  return body.getAll(fieldName)[0]?.toString();
}

/** Returns the uploaded file's name. The in-memory API does not read file content. */
export function readFileName(body: FormData): string | undefined {
  const [part] = body.getAll('file');
  return typeof part === 'object' ? part.name : undefined;
}
