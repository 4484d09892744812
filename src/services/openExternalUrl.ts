import { t } from 'i18next';

import { showSnackbar } from '../stores/feedbackStore';
import { getServices } from './registry';

/** Opens a tel, mailto or web `url`, and tells the person if no installed app handles it. */
export function openExternalUrl(url: string): void {
  getServices()
    .sharing.openUrl(url)
    .catch(() => showSnackbar({ kind: 'error', text: t('common.cannotOpenLink') }));
}
