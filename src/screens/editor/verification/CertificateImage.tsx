import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiImage } from '../../../components/ui/ApiImage';
import { Touchable } from '../../../components/ui/Touchable';
import { useOpenCertificate, type Certificate } from '../../../hooks/useOwnProfile';
import { useTheme } from '../../../hooks/useTheme';

const A4_ASPECT_RATIO = 210 / 297;

export function CertificateImage({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const { mutate: openCertificate, isPending } = useOpenCertificate(
    t('profile.fields.certificate'),
  );
  return (
    <Touchable
      label={t('verification.openCertificate')}
      disabled={isPending}
      onPress={() => openCertificate(certificate)}
    >
      <ApiImage
        url={certificate.fileUrl}
        cachePolicy="none"
        contentFit="contain"
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={{ width: '100%', aspectRatio, backgroundColor: colors.inset }}
      />
    </Touchable>
  );
}
