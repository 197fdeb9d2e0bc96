import { checkBundleSources } from '../../scripts/bundle-sources.js';

test('accepts app, domain and library sources', () => {
  const sourcePaths = [
    'src/App.js',
    'functions/domain/layout.js',
    'node_modules/library/dev/index.js',
  ];

  expect(() => checkBundleSources(sourcePaths)).not.toThrow();
});

test.each(['dev/config.js', 'test/factories.js'])(
  'rejects %s by name',
  sourcePath => {
    expect(() => checkBundleSources(['src/App.js', sourcePath])).toThrow(
      sourcePath,
    );
  },
);

test('rejects paths that are not relative to the project', () => {
  expect(() => checkBundleSources(['/project/src/App.js'])).toThrow(
    'does not include src/App.js',
  );
});
