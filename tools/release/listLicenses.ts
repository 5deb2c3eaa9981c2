/** Prints the licence and the copyright line of each direct dependency, for the Licences screen. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../../package.json';

const licenses = Object.keys(packageJson.dependencies).map((name) => {
  const packageDirectory = path.join('node_modules', name);
  const readPackageFile = (fileName: string): string =>
    readFileSync(path.join(packageDirectory, fileName), 'utf8');
  const licenseText = readdirSync(packageDirectory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readPackageFile)
    .join('\n');
  return {
    name,
    license: JSON.parse(readPackageFile('package.json')).license,
    copyright:
      licenseText
        .match(/^\s*Copyright .*\d{4}.*$/gm)
        ?.map((line) => line.trim())
        .join(' ') ?? '',
  };
});

console.log(JSON.stringify(licenses, null, 2));
