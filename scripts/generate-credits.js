// Writes the licenses of the app's libraries and fonts for the Credits screen.
// Usage: node scripts/generate-credits.js
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const OUTPUT_PATH = 'src/features/account/credits.json';
const FONT_LICENSE_PATHS = {
  Barlow: 'fonts/Barlow-OFL.txt',
  'IBM Plex Sans': 'fonts/IBMPlexSans-OFL.txt',
};

function readText(...segments) {
  return readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8').trim();
}

function readPackageCredit(name) {
  const directory = path.join('node_modules', name);
  const { license } = JSON.parse(readText(directory, 'package.json'));
  const fileName = readdirSync(path.join(ROOT_DIRECTORY, directory)).find(
    entry => /^licen[cs]e/i.test(entry),
  );
  return {
    name,
    license,
    text: fileName ? readText(directory, fileName) : null,
  };
}

const { dependencies } = JSON.parse(readText('package.json'));
const credits = [
  ...Object.entries(FONT_LICENSE_PATHS).map(([name, licensePath]) => ({
    name,
    license: 'OFL-1.1',
    text: readText(licensePath),
  })),
  ...Object.keys(dependencies).map(readPackageCredit),
];
writeFileSync(
  path.join(ROOT_DIRECTORY, OUTPUT_PATH),
  `${JSON.stringify(credits, null, 2)}\n`,
);
