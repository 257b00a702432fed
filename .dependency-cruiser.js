/** Each layer of src/ may import from the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'offline',
  'components',
  'context',
  'api|format',
  'services|theme|i18n',
];
const TEST_FILES = '\\.test\\.tsx?$|^src/test/';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: 'no-upward-import',
  severity: 'error',
  from: { path: `^src/(${layer})/` },
  to: {
    path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/`,
    // The socket's message types are generated with the API's.
    pathNot: '^src/api/schema\\.generated\\.ts$',
  },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    {
      name: 'no-file-cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'no-feature-cycle',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/features/[^/]+$' },
      to: { path: '^src/features/[^/]+$', circular: true },
    },
    {
      name: 'no-tooling-import',
      comment: 'The app must work with dev/, e2e/ and scripts/ deleted.',
      severity: 'error',
      from: { path: '^src/' },
      to: { path: '^(dev|e2e|scripts)/' },
    },
    {
      name: 'no-server-import',
      comment: 'Import the shared rules from src/domain.ts.',
      severity: 'error',
      from: { path: '^src/', pathNot: '^src/domain\\.ts$' },
      to: { path: '^server/' },
    },
    {
      name: 'domain-is-dependency-free',
      severity: 'error',
      from: { path: '^server/src/domain/|^src/domain\\.ts$' },
      to: { pathNot: '^server/src/domain/' },
    },
  ],
  options: {
    exclude: TEST_FILES,
    doNotFollow: 'node_modules',
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
  },
};
