import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile, PickerService } from '../../src/services/device/types';
import { STORAGE_KEYS } from './storageKeys';

async function pickDocument(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const asset = assets?.[0];
  if (!asset?.file) return null;

  const { uri, file } = asset;
  return {
    uri,
    name: file.name,
    mimeType: file.type,
    sizeBytes: file.size,
    appendToForm: (formData, fieldName) => formData.append(fieldName, file),
  };
}

export const browserPickerService: PickerService = {
  pickDocument,
  async pickPhoto() {
    if (localStorage.getItem(STORAGE_KEYS.photoPermission) === 'denied')
      return { status: 'denied' };
    const file = await pickDocument(['image/*']);
    return file ? { status: 'picked', file } : { status: 'cancelled' };
  },
  // Equivalent to granting the permission in the phone's settings.
  openAppSettings: async () => localStorage.removeItem(STORAGE_KEYS.photoPermission),
};
