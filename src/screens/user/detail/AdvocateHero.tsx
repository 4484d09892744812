import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../../components/layout/GradientHeader';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { Pill } from '../../../components/ui/Pill';
import { Column, Row } from '../../../components/ui/Stack';
import type { Advocate } from '../../../hooks/useAdvocates';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { useShareProfile } from '../../../hooks/useShareProfile';
import { formatDate } from '../../../utils/formatDate';
import { formatLocation } from '../../../utils/formatLocation';

export function AdvocateHero({ advocate }: { advocate: Advocate }): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const shareProfile = useShareProfile();
  const { displayName } = advocate;
  const location = formatLocation(advocate.city, getLabel('states', advocate.state));

  return (
    <GradientHeader
      isHero
      hasBackButton
      actions={
        <IconButton
          variant="onHeader"
          icon="share-social-outline"
          label={t('common.share')}
          onPress={() => shareProfile(advocate)}
        />
      }
    >
      <Row gap="lg">
        <Avatar isVerified name={displayName} photoUrl={advocate.photoUrl} size={80} />
        <Column fill gap="xs">
          <AppText role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.4}>
            {displayName}
          </AppText>
          <AppText variant="caption" color="onHeaderSecondary">
            {location}
          </AppText>
          <Row>
            <Pill
              tone="success"
              icon="shield-checkmark"
              label={t('directory.verifiedOn', { date: formatDate(advocate.verifiedAt) })}
            />
          </Row>
        </Column>
      </Row>
    </GradientHeader>
  );
}
