export const MAX_TITLE_LENGTH = 150;
export const MAX_BODY_LENGTH = 50_000;
export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 8;
export const MAX_LINK_COUNT = 20;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_TITLE_SEARCH_LENGTH = 100;
export const MAX_FORM_MEGABYTES = 20;
export const FORM_PAGE_SIZE = 50;

export const FORM_MIME_TYPES = {
  pdf: 'application/pdf',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;
