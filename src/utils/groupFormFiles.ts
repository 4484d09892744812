import type { LegalForm } from '../stores/formDownloadStore';

/** One form in each of its file types. */
export type FormFiles = [LegalForm, ...LegalForm[]];

/** Groups the forms that share a title and category, in the order of their first files. */
export function groupFormFiles(forms: LegalForm[]): FormFiles[] {
  const groups = new Map<string, FormFiles>();
  for (const form of forms) {
    const key = `${form.category}\n${form.title}`.toLowerCase();
    const group = groups.get(key);
    groups.set(key, group ? [...group, form] : [form]);
  }
  return [...groups.values()];
}
