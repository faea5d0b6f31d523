const TEST_FILE = '\\.test\\.tsx?$';
/** An area or shared component of the app, or a feature of the server. */
const MODULE_DIRECTORY = 'apps/[^/]+/src/(?:features|components)/[^/]+';

/** An area imports only the areas before it, so the areas form no cycle. */
const AREAS = [
  'account',
  'notifications',
  'training',
  'workouts',
  'plans',
  'competitions',
  'map',
  'progress',
  'home',
];

const NATIVE_LIBRARIES = [
  '@maplibre/maplibre-react-native',
  '@react-native-community/datetimepicker',
  'expo-(crypto|document-picker|file-system|haptics|keep-awake|localization|location|network)',
  'expo-(calendar|notifications|print|secure-store|sharing|speech|sqlite|task-manager)',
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
    from: { path: '^(apps|packages)/', pathNot: [TEST_FILE, '^apps/mobile/jest\\.config\\.js$'] },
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
    from: { path: `^(${MODULE_DIRECTORY})/` },
    to: { path: `^${MODULE_DIRECTORY}/`, pathNot: ['^$1/', `^${MODULE_DIRECTORY}/index\\.ts$`] },
  },
  ...AREAS.map((area, areaIndex) => ({
    name: 'no-cycles-between-areas',
    from: { path: `^apps/mobile/src/features/${area}/` },
    to: {
      path: '^apps/mobile/src/features/',
      pathNot: `^apps/mobile/src/features/(${AREAS.slice(0, areaIndex + 1).join('|')})/`,
    },
  })),
  {
    name: 'shared-code-imports-no-area',
    from: { path: '^apps/mobile/src/(components|data|services|ui|utilities)/' },
    to: { path: '^apps/mobile/src/features/' },
  },
];

module.exports = {
  forbidden: forbiddenImports.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+|dev/preview|bench)/(dist|\\.expo)/' },
    tsConfig: { fileName: 'tsconfig.base.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
