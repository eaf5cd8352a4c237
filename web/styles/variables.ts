/** Declares CSS variables for the `.css.ts` modules. Evaluated at build time. */
import { readdirSync, readFileSync } from 'node:fs';

const STYLES_DIRECTORY = 'web/styles';

/** Leaves out any variable that no `.css` file reads, because every page inlines the stylesheet. */
export function declareUsedVariables(variables: [name: string, value: string | number][]): string {
  const source = readdirSync(STYLES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.css'))
    .map((fileName) => readFileSync(`${STYLES_DIRECTORY}/${fileName}`, 'utf8'))
    .join('');
  const usedNames = new Set(source.match(/--[\w-]+/g));
  return variables
    .filter(([name]) => usedNames.has(name))
    .map(([name, value]) => `${name}:${value};`)
    .join('');
}
