import { t } from 'i18next';

import type { ActDetails } from '../hooks/useEditorActs';
import type { SectionBody } from '../hooks/useEditorSections';
import type { LabelLookup } from '../hooks/useReferenceData';
import { formatTypedDate } from '../validation/acts';
import {
  parseTags,
  type BlogValues,
  type EditorForm,
  type LegalFormValues,
} from '../validation/publishing';
import { formatFileSize } from './formatFileSize';
import { describeSectionLink, formatActTitle } from './sectionLinks';

// Each function writes every editable field as text, so that two versions can be compared.

/** Gives an empty line for an empty value. */
function formatField(label: string, value: string | number | null | undefined): string {
  return value ? `${label}: ${value}` : '';
}

/** Falls back to the ids, so that different areas differ before their labels have loaded. */
function formatAreas(areaIds: string | string[] | null, getLabel: LabelLookup): string {
  return getLabel('practiceAreas', areaIds) || [areaIds].flat().join(', ');
}

export function formatSectionVersion(section: SectionBody): string {
  const { notice, chapter, amendmentNotes = [], stateAmendments = [] } = section;
  return [
    formatField(t('editorActs.fields.number'), section.number),
    formatField(t('editorActs.fields.heading'), section.heading),
    section.text,
    notice && formatField(t(`acts.notices.${notice.kind}`), notice.text),
    formatField(t('editorActs.fields.chapterLabel'), chapter?.label),
    formatField(t('editorActs.fields.chapterTitle'), chapter?.title),
    section.isRepealed ? t('acts.status.repealed') : '',
    ...amendmentNotes,
    ...stateAmendments.map(({ state, text }) => formatField(state, text)),
  ].join('\n');
}

export function formatActVersion(act: ActDetails, getLabel: LabelLookup): string {
  return [
    formatField(t('editorActs.fields.title'), act.title),
    formatField(t('editorActs.fields.year'), act.year),
    formatField(t('editorActs.fields.shortDescription'), act.shortDescription),
    formatField(t('editorActs.fields.shortNames'), act.shortNames?.join(', ')),
    formatField(t('editorActs.fields.source'), act.source),
    formatField(t('editorActs.fields.asOfDate'), formatTypedDate(act.asOfDate)),
    formatField(
      t('editorActs.fields.practiceArea'),
      formatAreas(act.practiceArea ?? null, getLabel),
    ),
    formatField(t('editorActs.fields.status'), act.status && t(`acts.status.${act.status}`)),
    formatField(t('editorActs.fields.repealedOn'), formatTypedDate(act.repealedOn)),
    formatField(t('editorActs.fields.replacedBy'), act.replacedBy),
  ].join('\n');
}

export function formatBlogVersion(blog: BlogValues, getLabel: LabelLookup): string {
  const linkNames = [
    ...blog.sectionLinks.map(
      (link) => `${describeSectionLink(link).title}, ${formatActTitle(link)}`,
    ),
    ...blog.forms.map(({ title, fileType }) => `${title} (${fileType.toUpperCase()})`),
  ];
  return [
    formatField(t('blogs.editorial.title'), blog.title),
    blog.bodyMarkdown,
    formatField(t('blogs.editor.author'), blog.authorName),
    formatField(t('blogs.editor.tags'), parseTags(blog.tags).join(', ')),
    formatField(t('blogs.editor.area'), formatAreas(blog.practiceArea, getLabel)),
    ...linkNames.map((name) => formatField(t('blogs.editor.links'), name)),
    blog.awaitingReview ? t('blogs.awaitingReview') : '',
  ].join('\n');
}

/** `newFiles` are those that another editor uploaded after the form was opened. */
export function formatFormVersion(
  form: LegalFormValues,
  getLabel: LabelLookup,
  newFiles: EditorForm[],
): string {
  const fileNames = newFiles.map(
    ({ fileType, sizeBytes }) => `${fileType.toUpperCase()} · ${formatFileSize(sizeBytes)}`,
  );
  return [
    ...[...fileNames, form.file?.name].map((name) => formatField(t('forms.editor.file'), name)),
    formatField(t('blogs.editorial.title'), form.title),
    formatField(t('forms.editor.category'), form.category),
    formatField(t('forms.editor.description'), form.description),
    formatField(t('forms.editor.areas'), formatAreas(form.practiceAreas, getLabel)),
    form.awaitingReview ? t('blogs.awaitingReview') : '',
  ].join('\n');
}
