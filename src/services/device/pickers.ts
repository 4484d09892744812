import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import type { PickedFile, PickerService } from './types';

function createPickedFile(file: Omit<PickedFile, 'appendToForm'>): PickedFile {
  // React Native's FormData streams a part of this shape from disk. The DOM typings omit it.
  const formPart = { uri: file.uri, name: file.name, type: file.mimeType } as unknown as Blob;
  return { ...file, appendToForm: (formData, fieldName) => formData.append(fieldName, formPart) };
}

export const pickerService: PickerService = {
  async pickPhoto() {
    const permission = await requestMediaLibraryPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsEditing: true,
      aspect: [1, 1],
      quality: 0.8,
      // Makes iOS transcode HEIC, which the server cannot decode.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return { status: 'cancelled' };

    const file = createPickedFile({
      uri: asset.uri,
      name: asset.fileName ?? 'photo.jpg',
      mimeType: asset.mimeType ?? 'image/jpeg',
      sizeBytes: asset.fileSize ?? null,
    });
    return { status: 'picked', file };
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    const asset = assets?.[0];
    if (!asset) return null;

    return createPickedFile({
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    });
  },

  openAppSettings: () => openSettings(),
};
