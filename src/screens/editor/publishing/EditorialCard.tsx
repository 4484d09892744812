import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Pill } from '../../../components/ui/Pill';
import { Column, Row } from '../../../components/ui/Stack';

interface EditorialCardProps {
  item: { title: string; published: boolean; awaitingReview: boolean };
  tile: ReactElement;
  caption: string;
  onPress: () => void;
}

/** A blog or a form in an editor's list. */
export function EditorialCard({ item, tile, caption, onPress }: EditorialCardProps): ReactElement {
  const { t } = useTranslation();
  const status = t(item.published ? 'blogs.editorial.published' : 'blogs.editorial.draft');
  const reviewStatus = item.awaitingReview ? t('forms.unreviewed') : null;
  return (
    <PressableCard
      label={[item.title, caption, status, reviewStatus].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="md">
        {tile}
        <Column fill gap="xs">
          <AppText variant="subheading">{item.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
          <Row wrap>
            <Pill tone={item.published ? 'success' : 'neutral'} label={status} />
            {reviewStatus && <Pill tone="warning" label={reviewStatus} />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </PressableCard>
  );
}
