import type { EditorForm } from '../validation/publishing';
import { groupFormFiles, type FormFiles } from './groupFormFiles';

/** The files that readers see as one form. `id` and `revision` are those of the first file. */
export interface FormGroup extends Omit<
  EditorForm,
  'fileId' | 'fileType' | 'fileUrl' | 'sizeBytes'
> {
  files: FormFiles<EditorForm>;
}

/** The API can edit one file alone, so details that differ are merged as readers see them. */
export function listFormGroups(forms: EditorForm[]): FormGroup[] {
  return groupFormFiles(forms).map((files) => ({
    ...files[0],
    files,
    description: files.map(({ description }) => description).find(Boolean) ?? '',
    practiceAreas: [...new Set(files.flatMap(({ practiceAreas }) => practiceAreas))],
    awaitingReview: files.some(({ awaitingReview }) => awaitingReview),
    published: files.some(({ published }) => published),
  }));
}

/** Gives `Court · PDF, DOCX`. */
export function formatFormCaption({ category, files }: FormGroup): string {
  return `${category} · ${files.map(({ fileType }) => fileType.toUpperCase()).join(', ')}`;
}

export function isFileOf({ files }: FormGroup, file: EditorForm): boolean {
  return files.some(({ id }) => id === file.id);
}
