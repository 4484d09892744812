import type { LegalForm } from '../stores/formDownloadStore';

/** One form in each of its file types. */
export type FormFiles<Form = LegalForm> = [Form, ...Form[]];

/** Groups the forms that share a title and category, in the order of their first files. */
export function groupFormFiles<Form extends LegalForm>(forms: Form[]): FormFiles<Form>[] {
  const groups = new Map<string, FormFiles<Form>>();
  for (const form of forms) {
    const key = `${form.category}\n${form.title}`.toLowerCase();
    const group = groups.get(key);
    groups.set(key, group ? [...group, form] : [form]);
  }
  return [...groups.values()];
}
