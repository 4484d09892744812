import { setStringAsync } from 'expo-clipboard';
import type { SharingService } from '../../src/services/device/types';
import { readBlob } from './files';
import { STORAGE_KEYS, type SharingCall } from './storageKeys';

const MAX_RECORDED_CALLS = 20;

function recordCall(call: SharingCall): void {
  const calls: SharingCall[] = JSON.parse(localStorage.getItem(STORAGE_KEYS.sharingCalls) ?? '[]');
  const latestCalls = [...calls, call].slice(-MAX_RECORDED_CALLS);
  localStorage.setItem(STORAGE_KEYS.sharingCalls, JSON.stringify(latestCalls));
}

/** A desktop browser has no share sheet: a file is saved and text goes to the clipboard. */
export const browserSharingService: SharingService = {
  async shareFile(path) {
    const blob = await readBlob(path);
    recordCall({ method: 'shareFile', value: path });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = path.slice(path.lastIndexOf('/') + 1);
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async shareText(text) {
    recordCall({ method: 'shareText', value: text });
    await setStringAsync(text);
  },
  async copyText(text) {
    recordCall({ method: 'copyText', value: text });
    await setStringAsync(text);
  },
  async openUrl(url) {
    recordCall({ method: 'openUrl', value: url });
    window.open(url, '_blank', 'noopener');
  },
};
