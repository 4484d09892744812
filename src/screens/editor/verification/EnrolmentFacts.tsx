import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateRow } from '../../../components/directory/CertificateRow';
import { ApiImage } from '../../../components/ui/ApiImage';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FactRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { RADII } from '../../../constants/theme';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { ProfileReview } from '../../../hooks/useVerification';

export function EnrolmentFacts({ review }: { review: ProfileReview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getLabel = useReferenceLabel();
  const { certificate } = review;

  return (
    <Card>
      <SectionTitle title={t('profile.sections.enrolment')} />
      {review.status === 'pending' && (
        <AppText variant="caption" color="textSecondary">
          {t('verification.instruction')}
        </AppText>
      )}
      <FactRow
        icon="business-outline"
        label={t('profile.fields.barCouncil')}
        value={getLabel('barCouncils', review.barCouncil)}
      />
      <FactRow
        icon="ribbon-outline"
        label={t('profile.fields.enrolmentNo')}
        value={review.enrolmentNo}
      />
      <FactRow
        icon="calendar-outline"
        label={t('profile.fields.enrolmentYear')}
        value={String(review.enrolmentYear ?? '')}
      />
      {certificate ? (
        <CertificateRow certificate={certificate} />
      ) : (
        <FactRow
          icon="document-attach-outline"
          label={t('profile.fields.certificate')}
          value={t('verification.noCertificate')}
        />
      )}
      {certificate && certificate.fileType !== 'pdf' && (
        <ApiImage
          alt={t('profile.fields.certificate')}
          url={certificate.fileUrl}
          cachePolicy="none"
          contentFit="contain"
          style={styles.certificate}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  certificate: { height: 280, borderRadius: RADII.field, backgroundColor: colors.inset },
}));
