import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionTitle } from '../ui/SectionTitle';
import { Column } from '../ui/Stack';
import { PracticeAreaPills } from './PracticeAreaPills';

export function PracticeCard({ bio, areaIds }: { bio: string; areaIds: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      {bio !== '' && (
        <Column gap="xs">
          <SectionTitle title={t('directory.about')} />
          <AppText color="textSecondary" selectable>
            {bio}
          </AppText>
        </Column>
      )}
      <Column gap="sm">
        <SectionTitle title={t('directory.areas')} />
        <PracticeAreaPills areaIds={areaIds} />
      </Column>
    </Card>
  );
}
