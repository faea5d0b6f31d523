const TEST_FILE = '\\.test\\.tsx?$';

const NATIVE_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-community/datetimepicker',
  'expo-(crypto|document-picker|file-system|haptics|keep-awake|localization|location|network)',
  'expo-(print|secure-store|sharing|speech|sqlite|task-manager)',
  'react-native-(audio-api|ble-plx|fast-tflite|nitro-[^/]+|vision-camera[^/]*)',
];

const forbiddenImports = [
  {
    name: 'no-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  { name: 'packages-import-no-app', from: { path: '^packages/' }, to: { path: '^apps/' } },
  {
    name: 'packages-import-no-node-or-react',
    from: { path: '^packages/', pathNot: TEST_FILE },
    to: { path: ['^[^/]+$', '^node:', 'node_modules/(react|expo)'] },
  },
  {
    name: 'apps-import-no-other-app',
    from: { path: '^apps/([^/]+)/', pathNot: TEST_FILE },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'product-imports-no-tooling',
    from: { path: '^(apps|packages)/', pathNot: TEST_FILE },
    to: { path: '^(dev|test|bench)/' },
  },
  {
    name: 'only-adapters-import-native-libraries',
    from: { pathNot: '^apps/mobile/src/native/' },
    to: { path: NATIVE_LIBRARIES.map((name) => `node_modules/${name}/`) },
  },
  {
    name: 'only-the-entry-point-imports-adapters',
    from: { pathNot: '^apps/mobile/(index\\.tsx|src/native/)' },
    to: { path: '^apps/mobile/src/native/' },
  },
  {
    name: 'features-import-each-other-by-index',
    from: { path: '^(apps/[^/]+/src/features)/([^/]+)/' },
    to: { path: '^$1/', pathNot: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'] },
  },
];

module.exports = {
  forbidden: forbiddenImports.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+|dev/preview|bench)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
