const nativeOnly = [
  '@notifee',
  '@react-native-async-storage',
  '@react-native-community',
  '@react-native-documents',
  'react-native-(blob-util|device-info|image-picker|keychain|linear-gradient|pdf|permissions|share)',
].join('|');
const phoneAdapter = '^src/infrastructure/.*/[pP]hone[A-Z]';

/** The rules bind shipped code. A test may import anything. */
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { ...from, pathNot: ['(^|/)test/', from.pathNot ?? []].flat() },
  to,
});

module.exports = {
  forbidden: [
    forbid(
      'shipped-code-stands-alone',
      {},
      { path: '^(dev|bench)/|(^|/)test/', pathNot: 'node_modules' },
    ),
    forbid(
      'app-never-imports-server',
      { path: '^(src/|App|index)' },
      { path: '^server/' },
    ),
    forbid(
      'server-never-imports-app',
      { path: '^server/' },
      { path: '^(src/|App)' },
    ),
    forbid(
      'domain-is-pure',
      { path: '^domain/' },
      { pathNot: '^domain/|node_modules/(zod|es-hangul|compare-versions)/' },
    ),
    forbid(
      'nothing-imports-navigation',
      { path: '^src/', pathNot: '^src/navigation/' },
      { path: '^src/navigation/' },
    ),
    forbid(
      'only-navigation-imports-slices',
      {
        path: '^(src/|server/src/infrastructure/)',
        pathNot: '^src/(features|navigation)/',
      },
      { path: '/features/', pathNot: 'node_modules' },
    ),
    forbid(
      'infrastructure-never-imports-the-kit',
      { path: '^src/infrastructure/' },
      { path: '^src/components/' },
    ),
    forbid(
      'slices-meet-through-their-index',
      { path: '^((?:server/)?src/(?:features/[^/]+|navigation))/' },
      {
        path: '^(server/)?src/features/[^/]+/',
        pathNot: ['^$1/', 'features/[^/]+/(index|tables)\\.ts$'],
      },
    ),
    forbid(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'only-the-entry-chooses-adapters',
      { pathNot: ['^index\\.js$', phoneAdapter] },
      { path: phoneAdapter },
    ),
    forbid(
      'native-libraries-stay-in-adapters',
      { pathNot: phoneAdapter },
      { path: `node_modules/(${nativeOnly})/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules|(^|/)(dev|test)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
