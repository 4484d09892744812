import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from './processes';

if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
  console.error("The server's packages are not installed. Run: npm --prefix server ci");
  process.exit(1);
}
