import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice, Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Stack';
import { useSetProfileFile, type Profile } from '../../../hooks/useOwnProfile';
import { getServices } from '../../../services/registry';
import { showError } from '../../../stores/feedbackStore';
import { RemoveFileButton } from './RemoveFileButton';

export function PhotoPicker({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const setPhoto = useSetProfileFile('photo');
  const [isDenied, setIsDenied] = useState(false);

  async function choosePhoto(): Promise<void> {
    const result = await getServices().pickers.pickPhoto();
    setIsDenied(result.status === 'denied');
    if (result.status === 'picked') setPhoto.mutate(result.file);
  }

  return (
    <>
      <Row wrap gap="md">
        <Avatar name={profile.displayName} photoUrl={profile.photoUrl} size={72} />
        <Button
          isCompact
          needsConnection
          variant="tonal"
          icon="image-outline"
          label={t(profile.photoUrl ? 'profile.changePhoto' : 'profile.addPhoto')}
          isLoading={setPhoto.isPending}
          onPress={() => choosePhoto().catch(showError)}
        />
        {profile.photoUrl ? (
          <RemoveFileButton
            kind="photo"
            disabled={setPhoto.isPending}
            onRemove={() => setPhoto.mutate(null)}
          />
        ) : null}
      </Row>
      {isDenied && (
        <Notice
          tone="warning"
          title={t('profile.photoDeniedTitle')}
          message={t('profile.photoDenied')}
          onPress={() => void getServices().pickers.openAppSettings().catch(showError)}
        />
      )}
      <ErrorNotice error={setPhoto.error} />
    </>
  );
}
