import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenCertificate, type Certificate } from '../../hooks/useOwnProfile';
import { formatFileSize } from '../../utils/formatFileSize';
import { ListRow } from '../ui/ListRow';

export function CertificateRow({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const title = t('profile.fields.certificate');
  const { mutate: openCertificate, isPending } = useOpenCertificate(title);
  const size = formatFileSize(certificate.sizeBytes);
  return (
    <ListRow
      icon="document-attach-outline"
      title={title}
      subtitle={
        isPending ? t('profile.certificateOpening') : t('profile.certificateSize', { size })
      }
      actionIcon={null}
      disabled={isPending || !isOnline}
      onPress={() => openCertificate(certificate)}
    />
  );
}
