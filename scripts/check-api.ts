/** Regenerates the OpenAPI file, the client and its limits, and fails if any was stale. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'src/services/api/generated.ts',
  'src/constants/limits.ts',
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, 'utf8'));
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, 'utf8') !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Stale, now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
  process.exitCode = 1;
}
