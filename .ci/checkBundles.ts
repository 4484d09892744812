// Fails if a release export holds development code, all of Paper, or react-hook-form twice.
// Usage: checkBundles.ts EXPORT_DIRECTORY
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_LOGINS } from '../dev/seed/logins';

// Source map paths start at the project root.
const FORBIDDEN_SOURCE_PATTERN = /^\/(?!server\/src\/shared\/)(dev|e2e|test|server)\//;
const PAPER_INDEX_PATTERN = /\/react-native-paper\/(src|lib\/\w+)\/index\./;

const exportDirectory = process.argv[2];
assert(exportDirectory, 'Usage: checkBundles.ts EXPORT_DIRECTORY');

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  assert(mapName, `${bundleDirectory} has no source map. Export with --source-maps.`);

  const mapPath = path.join(bundleDirectory, mapName);
  const sources: string[] = JSON.parse(readFileSync(mapPath, 'utf8')).sources;
  assert(
    sources.includes('/App.tsx'),
    `${mapPath} does not list /App.tsx: its path format is not the expected one`,
  );
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.equal(
    forbiddenSources.length,
    0,
    `The ${platform} bundle holds ${forbiddenSources.join(', ')}`,
  );
  assert(
    !sources.some((source) => PAPER_INDEX_PATTERN.test(source)),
    `The ${platform} bundle holds all of Paper. Import only the names in react-native-paper/lib/mappings.json.`,
  );
  assert.equal(
    sources.filter((source) => source.includes('/react-hook-form/')).length,
    1,
    `The ${platform} bundle must hold one build of react-hook-form. A CommonJS importer adds a second.`,
  );

  const bundle = readFileSync(mapPath.replace(/\.map$/, ''));
  for (const { email } of Object.values(TEST_LOGINS)) {
    assert(!bundle.includes(email), `The ${platform} bundle holds the test login ${email}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${bundle.length} bytes, no development code`,
  );
}
