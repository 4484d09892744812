import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Stack';
import { getServices } from '../../../services/registry';
import { showError, showSuccess } from '../../../stores/feedbackStore';
import type { Quotation } from '../../../utils/quotations';

interface QuotationButtonsProps {
  quotation: Quotation;
  /** The deep link that a shared quotation ends with. */
  link: string;
  onDone?: () => void;
}

export function QuotationButtons({ quotation, link, onDone }: QuotationButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = getServices();

  async function copyQuotation(): Promise<void> {
    await sharing.copyText(quotation.text);
    showSuccess(t('acts.copied'));
  }

  return (
    <Row wrap>
      <Button
        fill
        isCompact
        variant="tonal"
        icon="copy-outline"
        label={t('acts.copy')}
        onPress={() => copyQuotation().then(onDone, showError)}
      />
      <Button
        fill
        isCompact
        variant="tonal"
        icon="share-social-outline"
        label={t('common.share')}
        onPress={() => sharing.shareText(`${quotation.text}\n\n${link}`).then(onDone, showError)}
      />
    </Row>
  );
}
