// Fails if a source map under the directory in argv[2] lists a module from dev/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = process.argv[2];
const sources = readdirSync(outputDirectory, { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .map((fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8')))
  .flatMap((sourceMap) => sourceMap.sources)
  .map((source) => source.replace(process.cwd(), ''));

if (!sources.includes('/constants/theme.ts')) {
  throw new Error(`The source maps in ${outputDirectory} do not list the project's modules.`);
}
const devModules = sources.filter((source) => source.startsWith('/dev/'));
if (devModules.length > 0) {
  throw new Error(`${outputDirectory} contains dev modules: ${devModules.join(', ')}`);
}
console.log(`${outputDirectory}: ${new Set(sources).size} modules, none from dev/.`);
