import { TEST_LOGINS } from '../seed/logins';
import { startExpoServer } from './expoServer';
import { requireFreePort } from './ports';
import { runCommand } from './processes';

runCommand(async () => {
  const expoPort = await requireFreePort('EXPO_PORT');
  console.table(TEST_LOGINS, ['email', 'password']);
  startExpoServer(expoPort, { EXPO_PUBLIC_DEV_STAND_IN: '1' });
});
