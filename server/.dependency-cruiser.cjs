const TESTS = '\\.test\\.ts$|^src/test/';
const ROUTES = '^src/modules/[^/]+/routes\\.ts$';

// The interface of what an entry point injects. It may name a module's types.
const DEPENDENCIES = '^src/dependencies\\.ts$';

/** From the lowest layer up. A file may import from its own layer and from those before it. */
const LAYERS = {
  domain: '^src/domain/',
  foundation: '^src/(config|group-by|logger|time)\\.ts$|^src/database/',
  models: '^src/models/',
  infrastructure: `${DEPENDENCIES}|^src/(http|integrations)/`,
  modules: '^src/modules/',
  commands: '^src/commands/',
};

const layerRules = Object.entries(LAYERS).map(([name, path], index) => ({
  name: `${name}-imports-only-lower-layers`,
  from: { path, pathNot: [ROUTES, DEPENDENCIES] },
  to: { path: '^src/', pathNot: Object.values(LAYERS).slice(0, index + 1) },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-file-cycles',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
  {
    name: 'src-imports-no-development-code',
    from: { path: '^src/' },
    to: { path: `^(dev|benchmark)/|${TESTS}` },
  },
  {
    name: 'dependencies-imports-only-types',
    from: { path: DEPENDENCIES },
    to: { dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'domain-imports-no-packages',
    from: { path: LAYERS.domain },
    to: { pathNot: LAYERS.domain },
  },
  {
    name: 'module-subdirectories-are-private',
    from: { path: '^src/modules/([^/]+)/' },
    to: { path: '^src/modules/[^/]+/[^/]+/', pathNot: '^src/modules/$1/' },
  },
  {
    name: 'only-the-route-list-imports-routes',
    from: { pathNot: '^src/routes\\.ts$' },
    to: { path: ROUTES },
  },
  {
    name: 'routes-import-no-other-entry-layer',
    from: { path: ROUTES },
    to: { path: '^src/(web|jobs|cli|socket)/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({
    ...rule,
    severity: 'error',
    from: { ...rule.from, pathNot: [TESTS, rule.from.pathNot ?? []].flat() },
  })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
  },
};
