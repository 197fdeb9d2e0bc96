// Builds the production bundles, checks their sources and compiles them to Hermes bytecode.
// Usage: npm run check:bundles [-- <react-native bundle arguments>]
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {
  DATA_DIRECTORY,
  getPackageCommand,
  PROJECT_DIRECTORY,
} from '../dev/launcher/paths.js';
import { checkBundleSources } from './bundle-sources.js';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'bundles');
const HERMESC_DIRECTORY = 'node_modules/hermes-compiler/hermesc';

function executeCommand([command, ...args]) {
  execFileSync(command, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

function getHermescCommand() {
  if (process.platform === 'darwin') {
    return [`${HERMESC_DIRECTORY}/osx-bin/hermesc`];
  }
  const executable = `${HERMESC_DIRECTORY}/linux64-bin/hermesc`;
  return process.arch === 'x64' ? [executable] : ['qemu-x86_64', executable];
}

function readSourcePaths(sourceMapPath) {
  const { sections } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative(PROJECT_DIRECTORY, source));
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  executeCommand([
    getPackageCommand('react-native'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Xcode and Gradle do not minify the input of Hermes either.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    ...process.argv.slice(2),
  ]);

  const sourcePaths = readSourcePaths(sourceMapPath);
  checkBundleSources(sourcePaths);
  executeCommand([
    ...getHermescCommand(),
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `${platform}: compiled ${sourcePaths.length} modules, none from dev/ or test/`,
  );
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
PLATFORMS.forEach(checkBundle);
