import { Paths } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { sharingService } from '../../src/services/device/sharing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareFile resolves the path against the document directory', async () => {
  await sharingService.shareFile('forms/rent agreement.pdf', {
    mimeType: 'application/pdf',
    title: 'Rent agreement',
  });

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}forms/rent%20agreement.pdf`, {
    mimeType: 'application/pdf',
    dialogTitle: 'Rent agreement',
  });
});

test('openUrl rejects when no app handles the URL', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));

  await expect(sharingService.openUrl('tel:112')).rejects.toThrow('No activity found');
});
