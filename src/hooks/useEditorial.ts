import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { hasErrorCode, isNotFoundError } from '../services/api/ApiError';
import { confirmOverwrite } from '../services/editConflicts';
import { askConfirmation, showError, showSuccess } from '../stores/feedbackStore';
import { useExclusiveMutation } from './useExclusiveMutation';
import type { IdempotentCall } from './useIdempotentCall';
import { useReferenceLabel, type LabelLookup } from './useReferenceData';
import { omitFieldError, showFieldErrors } from './useValidatedForm';

interface ItemRevision {
  id: string;
  revision: number;
}

interface EditorialItem extends ItemRevision {
  title: string;
  published: boolean;
}

export interface SubmitOptions<Item = ItemRevision> {
  published: boolean;
  /** The revision to change. Without it, the call creates an item. */
  base?: Item;
  /** The headers of the call that creates an item. */
  headers?: Record<string, string>;
}

/** An edited item is fetched once per visit, so that its revision is the one that the editor saw. */
export const EDITED_ITEM_OPTIONS = { gcTime: 0, staleTime: 'static' } as const;

interface EditorialOptions<Values extends FieldValues, Item extends EditorialItem> {
  form: UseFormReturn<Values>;
  /** Undefined for a new item. */
  item: Item | undefined;
  refetchItem: (item: Item) => Promise<Item>;
  convertItem: (item: Item) => Values;
  formatVersion: (values: Values, getLabel: LabelLookup, item: Item) => string;
  submitItem: (values: Values, options: SubmitOptions<Item>) => Promise<void>;
  deleteItem: (id: string) => Promise<void>;
  deleteTitle: string;
  /** From the screen's discard guard. */
  allowLeave: () => void;
  callIdempotently: IdempotentCall;
  onInvalid?: () => void;
}

export interface EditorialActions {
  isPublished: boolean;
  isBusy: boolean;
  /** The `published` value of the save that is running. */
  savingAs: boolean | undefined;
  saveError: Error | null;
  saveItem: (published: boolean) => Promise<void>;
  confirmDeletion: () => Promise<void>;
}

/** Saving, publishing and deleting, as the blog editor and the form editor share them. */
export function useEditorialActions<Values extends FieldValues, Item extends EditorialItem>({
  form,
  item,
  ...options
}: EditorialOptions<Values, Item>): EditorialActions {
  const navigation = useNavigation();
  const getLabel = useReferenceLabel();

  function formatVersion(values: Values, version: Item): string {
    const status = t(version.published ? 'blogs.editorial.published' : 'blogs.editorial.draft');
    return `${status}\n${options.formatVersion(values, getLabel, version)}`;
  }

  async function submitValues({
    values,
    published,
  }: {
    values: Values;
    published: boolean;
  }): Promise<void> {
    try {
      await options.callIdempotently((headers) =>
        options.submitItem(values, { published, base: item, headers }),
      );
    } catch (error) {
      // A form group still exists after the file with `item.id` is deleted.
      const isConflict = hasErrorCode(error, 'stale_revision') || isNotFoundError(error);
      if (!item || !isConflict) throw error;
      const stored = await options.refetchItem(item);
      const storedText = formatVersion(options.convertItem(stored), stored);
      const editedText = formatVersion(values, { ...item, published });
      if (!(await confirmOverwrite(storedText, editedText))) throw error;
      await options.submitItem(values, { published, base: stored });
    }
  }

  const submission = useExclusiveMutation({
    mutationFn: submitValues,
    onError: (error) => {
      if (showFieldErrors(form, error).length > 0) options.onInvalid?.();
    },
  });
  const deletion = useMutation({ mutationFn: options.deleteItem, onError: showError });

  function closeEditor(message: string): void {
    options.allowLeave();
    navigation.goBack();
    showSuccess(message);
  }

  function saveItem(published: boolean): Promise<void> {
    const message = t(
      published ? 'blogs.editorial.savedAsPublished' : 'blogs.editorial.savedAsDraft',
    );
    return form.handleSubmit(
      (values) =>
        submission.mutate({ values, published }, { onSuccess: () => closeEditor(message) }),
      options.onInvalid,
    )();
  }

  async function confirmDeletion(): Promise<void> {
    if (!item) return;
    const isConfirmed = await askConfirmation({
      title: options.deleteTitle,
      message: t('blogs.editorial.deleteMessage', { title: item.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate(item.id, { onSuccess: () => closeEditor(t('blogs.editorial.deleted')) });
  }

  return {
    isPublished: item?.published ?? false,
    isBusy: submission.isPending || deletion.isPending,
    savingAs: submission.isPending ? submission.variables.published : undefined,
    saveError: omitFieldError(submission.error, form),
    saveItem,
    confirmDeletion,
  };
}
