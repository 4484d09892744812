import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Footer, Screen } from '../../../components/layout/Screen';
import { TopBar } from '../../../components/layout/TopBar';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { ErrorNotice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import type { EditorialActions } from '../../../hooks/useEditorial';
import { useIsOnline } from '../../../hooks/useIsOnline';

interface EditorialScreenProps {
  title: string;
  isNew: boolean;
  actions: EditorialActions;
  /** Shown above the buttons. */
  progress?: ReactNode;
  children: ReactNode;
}

/** The frame of the blog editor and the form editor: status, Delete, and the two ways to save. */
export function EditorialScreen({
  title,
  isNew,
  actions,
  progress,
  children,
}: EditorialScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isPublished, isBusy, savingAs, saveItem } = actions;
  return (
    <Screen>
      <TopBar
        title={title}
        subtitle={
          isNew ? undefined : t(isPublished ? 'blogs.editorial.published' : 'blogs.editorial.draft')
        }
        actions={
          !isNew && (
            <IconButton
              icon="trash-outline"
              label={t('common.delete')}
              disabled={isBusy || !isOnline}
              onPress={actions.confirmDeletion}
            />
          )
        }
      />
      {children}
      <Footer>
        <ErrorNotice error={actions.saveError} />
        {progress}
        <Row wrap>
          <Button
            fill
            needsConnection
            variant="tonal"
            label={t(isPublished ? 'blogs.editorial.unpublish' : 'blogs.editorial.saveDraft')}
            disabled={isBusy}
            isLoading={savingAs === false}
            onPress={() => saveItem(false)}
          />
          <Button
            fill
            needsConnection
            label={t(isPublished ? 'common.save' : 'blogs.editorial.publish')}
            disabled={isBusy}
            isLoading={savingAs === true}
            onPress={() => saveItem(true)}
          />
        </Row>
      </Footer>
    </Screen>
  );
}
