import { t } from 'i18next';

import { showSnackbar } from '../stores/feedbackStore';
import { getServices } from './registry';

/** Opens a tel, mailto or web `url`, and tells the person if no installed app handles it. */
export function openExternalUrl(url: string): void {
  getServices()
    .sharing.openUrl(url)
    .catch(() => showSnackbar({ kind: 'error', text: t('common.cannotOpenLink') }));
}

export function dialPhone(phone: string): void {
  openExternalUrl(`tel:${phone}`);
}

/** The address is encoded, so that a `?` or `&` in it cannot add recipients or a body. */
export function composeEmail(address: string): void {
  openExternalUrl(`mailto:${encodeURIComponent(address).replace('%40', '@')}`);
}
