import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateRow } from '../../../components/directory/CertificateRow';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { FactRow } from '../../../components/ui/ListRow';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column, Row } from '../../../components/ui/Stack';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import type { ProfileReview } from '../../../hooks/useVerification';
import { getServices } from '../../../services/registry';
import { showError, showSuccess } from '../../../stores/feedbackStore';
import { CertificateImage } from './CertificateImage';

export function EnrolmentFacts({ review }: { review: ProfileReview }): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { certificate } = review;

  async function copyEnrolmentNumber(): Promise<void> {
    await getServices().sharing.copyText(review.enrolmentNo);
    showSuccess(t('verification.numberCopied'));
  }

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
      <Row>
        <Column fill>
          <FactRow
            icon="ribbon-outline"
            label={t('profile.fields.enrolmentNo')}
            value={review.enrolmentNo}
          />
        </Column>
        <IconButton
          variant="tinted"
          icon="copy-outline"
          label={t('verification.copyNumber')}
          onPress={() => copyEnrolmentNumber().catch(showError)}
        />
      </Row>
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
        <CertificateImage certificate={certificate} />
      )}
    </Card>
  );
}
