import { existsSync, readdirSync, readFileSync } from 'node:fs';
import xcode from 'xcode';

// No compiler checks the references between these files before a native build.
const readSource = path => readFileSync(path, 'utf8');
const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const removeQuotes = text => text.replaceAll('"', '');

const project = xcode
  .project('ios/Drawerdex.xcodeproj/project.pbxproj')
  .parseSync();
const objectiveCExports = readSource('ios/Drawerdex/NativeModules.m');

test('every project file that Xcode refers to exists', () => {
  const missingPaths = Object.values(project.pbxFileReferenceSection())
    .map(({ path = '' }) => removeQuotes(path))
    .filter(
      path => /^(Drawerdex|\.\.)\//.test(path) && !existsSync(`ios/${path}`),
    );

  expect(missingPaths).toEqual([]);
});

test.each([
  ['ios/Drawerdex', /\.(swift|m)$/, 'Sources'],
  ['fonts', /\.ttf$/, 'Resources'],
])(
  'Xcode builds every file in %s that matches %s',
  (directory, pattern, phase) => {
    const expected = readdirSync(directory)
      .filter(name => pattern.test(name))
      .map(name => `${name} in ${phase}`);
    const { files } = project.buildPhaseObject(`PBX${phase}BuildPhase`, phase);

    expect(files.map(({ comment }) => comment)).toEqual(
      expect.arrayContaining(expected),
    );
  },
);

test('Info.plist registers every text font and the icon font', () => {
  const expected = [
    'fonts',
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  ]
    .flatMap(directory => readdirSync(directory))
    .filter(name => name.endsWith('.ttf'));

  expect(
    listMatches(readSource('ios/Drawerdex/Info.plist'), /([\w-]+\.ttf)/g),
  ).toEqual(expected);
});

test('the selectors exported to React Native are those of the Swift modules', () => {
  const swiftSource =
    readSource('ios/Drawerdex/PrivacyScreen.swift') +
    readSource('ios/Drawerdex/StoreBilling.swift');
  const exportedSelectors = objectiveCExports
    .split('RCT_EXTERN_METHOD')
    .slice(1)
    .map(declaration => listMatches(declaration, /(\w+:)\(/g).join(''));

  expect(exportedSelectors).toEqual(
    listMatches(swiftSource, /@objc\(([\w:]+:)\)/g),
  );
});

test('the billing adapter calls only methods that a native module exports', () => {
  const kotlinSource = readSource(
    'android/app/src/main/java/com/drawerdex/StoreBillingModule.kt',
  );
  const calledMethods = listMatches(
    readSource('src/services/billing.js'),
    /nativeBilling\.(\w+)/g,
  );

  expect([
    ...listMatches(objectiveCExports, /RCT_EXTERN_METHOD\((\w+)/g),
    ...listMatches(kotlinSource, /@ReactMethod\s+fun (\w+)/g),
  ]).toEqual(expect.arrayContaining(calledMethods));
});
