import { fileService } from '../../src/services/device/files';
import type { PickedFile, Services } from '../../src/services/device/types';

/** The file service is the real one, on expo-file-system's in-memory native module. */
export function createTestDeviceServices(): Omit<Services, 'apiUrl' | 'network'> {
  let storedToken: string | null = null;
  return {
    token: {
      readToken: async () => storedToken,
      writeToken: async (token) => {
        storedToken = token;
      },
      deleteToken: async () => {
        storedToken = null;
      },
    },
    files: fileService,
    sharing: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      copyText: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
    pickers: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      pickDocument: jest.fn().mockResolvedValue(null),
      openAppSettings: jest.fn().mockResolvedValue(undefined),
    },
    playHaptic: jest.fn(),
    announceText: jest.fn(),
  };
}

/** Builds a result for the mocked pickers. */
export function createPickedFile(name: string, mimeType: string, sizeBytes = 1024): PickedFile {
  return {
    uri: `file:///cache/${name}`,
    name,
    mimeType,
    sizeBytes,
    appendToForm: (formData, fieldName) =>
      formData.append(fieldName, new File([], name, { type: mimeType })),
  };
}
