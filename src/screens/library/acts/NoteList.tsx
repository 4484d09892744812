import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Disclosure } from '../../../components/ui/Disclosure';

export function NoteList({ notes }: { notes: string[] }): ReactElement[] {
  return notes.map((note, index) => (
    <AppText key={index} color="textSecondary" selectable>
      {note}
    </AppText>
  ));
}

export function AmendmentNotes({ notes }: { notes: string[] }): ReactElement | null {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Disclosure title={t('acts.amendmentNotes', { count: notes.length })}>
      <NoteList notes={notes} />
    </Disclosure>
  );
}
