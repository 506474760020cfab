import {existsSync, readdirSync, readFileSync} from 'node:fs';

import appManifest from '../package.json';

/** Packages that reach the release bundle through a dependency. CI compares this list with the bundle. */
const INDIRECT_PACKAGE_NAMES: string[] = [];

/** Supplies the standard wording for an MIT package that publishes no license file. */
const MIT_TEMPLATE_PATH = 'node_modules/react/LICENSE';

interface PackageManifest {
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

function createMitText(
  name: string,
  {license, author}: PackageManifest,
): string {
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

/** Joins hard-wrapped lines, so that paragraphs wrap at the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^[-=]{3,}/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readLicense(name: string) {
  const packageDirectory = `node_modules/${name}`;
  const manifest: PackageManifest = JSON.parse(
    readFileSync(`${packageDirectory}/package.json`, 'utf8'),
  );
  const licensePath = findLicensePath(packageDirectory);
  const text = licensePath
    ? readFileSync(licensePath, 'utf8')
    : createMitText(name, manifest);
  return {name, license: manifest.license, text: unwrapParagraphs(text)};
}

/** Reads the license of each package that the app bundles, sorted by name. */
export function collectLicenses() {
  return [...Object.keys(appManifest.dependencies), ...INDIRECT_PACKAGE_NAMES]
    .sort()
    .map(readLicense);
}
