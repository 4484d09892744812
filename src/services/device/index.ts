import { fileService } from './files';
import { playHaptic } from './haptics';
import { createNetworkService } from './network';
import { pickerService } from './pickers';
import { announceText } from './screenReader';
import { sharingService } from './sharing';
import { tokenService } from './token';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    token: tokenService,
    files: fileService,
    sharing: sharingService,
    pickers: pickerService,
    network: createNetworkService(apiUrl),
    playHaptic,
    announceText,
  };
}
