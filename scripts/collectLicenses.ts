import {existsSync, readdirSync, readFileSync} from 'node:fs';

import appManifest from '../package.json';
import {INDIRECT_PACKAGE_PATHS} from './indirectPackagePaths';

/** Supplies the standard wording for an MIT package that publishes no license file. */
const MIT_TEMPLATE_PATH = 'node_modules/react/LICENSE';

interface PackageManifest {
  name: string;
  license: string;
  author?: string | {name: string};
}

function findLicensePath(packageDirectory: string): string | undefined {
  return [packageDirectory, `${packageDirectory}/dist`]
    .filter(existsSync)
    .flatMap(directory =>
      readdirSync(directory).map(fileName => `${directory}/${fileName}`),
    )
    .find(path => /\/licen[cs]e[^/]*$/i.test(path));
}

function createMitText({name, license, author}: PackageManifest): string {
  if (license !== 'MIT') {
    throw new Error(
      `${name} has no license file, and its license is ${license}`,
    );
  }
  const authorName =
    typeof author === 'string' ? author.replace(/ [<(].*/, '') : author?.name;
  return readFileSync(MIT_TEMPLATE_PATH, 'utf8').replace(
    /^Copyright .*/m,
    `Copyright (c) ${authorName ?? `the ${name} authors`}`,
  );
}

/** Removes Markdown syntax and hard wrapping, so that paragraphs wrap at the width of the screen. */
function formatLicenseText(text: string): string {
  return text
    .replace(/^[-=]{3,}|^# |^_|_$|\\$/gm, '')
    .replaceAll('&copy;', '©')
    .replace(/&[mn]dash;/g, '–')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicense(packagePath: string) {
  const packageDirectory = `node_modules/${packagePath}`;
  const manifest: PackageManifest = JSON.parse(
    readFileSync(`${packageDirectory}/package.json`, 'utf8'),
  );
  const licensePath = findLicensePath(packageDirectory);
  const text = licensePath
    ? readFileSync(licensePath, 'utf8')
    : createMitText(manifest);
  return {
    name: manifest.name,
    license: manifest.license,
    text: formatLicenseText(text),
  };
}

/** Reads the license of each package that the app bundles, sorted by name. */
export function collectLicenses() {
  return [...Object.keys(appManifest.dependencies), ...INDIRECT_PACKAGE_PATHS]
    .map(readLicense)
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}
