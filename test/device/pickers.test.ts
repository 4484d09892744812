import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { pickerService } from '../../src/services/device/pickers';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const launchImageLibrary = jest.mocked(ImagePicker.launchImageLibraryAsync);

function mockPhotoPermission(granted: boolean) {
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({
    granted,
    status: granted ? ImagePicker.PermissionStatus.GRANTED : ImagePicker.PermissionStatus.DENIED,
    canAskAgain: true,
    expires: 'never',
  });
}

beforeEach(() => jest.clearAllMocks());

test('a denied permission is reported without opening the photo picker', async () => {
  mockPhotoPermission(false);

  expect(await pickerService.pickPhoto()).toEqual({ status: 'denied' });
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('closing the photo picker is reported as cancelled', async () => {
  mockPhotoPermission(true);
  launchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerService.pickPhoto()).toEqual({ status: 'cancelled' });
});

test('a photo without metadata gets the name and type that a multipart part requires', async () => {
  mockPhotoPermission(true);
  launchImageLibrary.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/1', width: 800, height: 800 }],
  });

  expect(await pickerService.pickPhoto()).toMatchObject({
    status: 'picked',
    file: { uri: 'file:///cache/1', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: null },
  });
});

test('closing the document picker returns null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickerService.pickDocument(['application/pdf'])).toBeNull();
});

test('a document is appended to a form as a React Native file part', async () => {
  const asset = {
    uri: 'file:///cache/act.pdf',
    name: 'act.pdf',
    mimeType: 'application/pdf',
    lastModified: 0,
  };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const formData = new FormData();
  const append = jest.spyOn(formData, 'append');

  const file = await pickerService.pickDocument(['application/pdf']);
  file?.appendToForm(formData, 'file');

  expect(append).toHaveBeenCalledWith('file', {
    uri: asset.uri,
    name: 'act.pdf',
    type: 'application/pdf',
  });
});
