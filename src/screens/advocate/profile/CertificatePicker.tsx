import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateRow } from '../../../components/directory/CertificateRow';
import { Button } from '../../../components/ui/Button';
import { FieldCaption } from '../../../components/ui/FieldCaption';
import { Column, Row } from '../../../components/ui/Stack';
import { useSetProfileFile, type Certificate } from '../../../hooks/useOwnProfile';
import { getErrorMessage } from '../../../services/api/ApiError';
import { getServices } from '../../../services/registry';
import { showError } from '../../../stores/feedbackStore';
import { RemoveFileButton } from './RemoveFileButton';

const CERTIFICATE_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png', 'image/webp'];

export function CertificatePicker({
  certificate,
}: {
  certificate: Certificate | null;
}): ReactElement {
  const { t } = useTranslation();
  const { mutate: setCertificate, isPending, error } = useSetProfileFile('certificate');

  async function chooseCertificate(): Promise<void> {
    const file = await getServices().pickers.pickDocument(CERTIFICATE_MIME_TYPES);
    if (file) setCertificate(file);
  }

  return (
    <Column>
      {certificate ? (
        <Row>
          <Column fill>
            <CertificateRow certificate={certificate} />
          </Column>
          <RemoveFileButton
            kind="certificate"
            disabled={isPending}
            onRemove={() => setCertificate(null)}
          />
        </Row>
      ) : (
        <Button
          isCompact
          needsConnection
          variant="tonal"
          icon="attach"
          label={t('profile.attachCertificate')}
          isLoading={isPending}
          onPress={() => chooseCertificate().catch(showError)}
        />
      )}
      <FieldCaption
        fieldLabel={t('profile.fields.certificate')}
        hint={t('profile.hints.certificate')}
        error={error ? getErrorMessage(error) : undefined}
      />
    </Column>
  );
}
