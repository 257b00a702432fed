// A separate graph, because a module's routes.ts is in the top layer and may import commands and any module.
module.exports = {
  forbidden: [
    {
      name: 'no-cycles-between-modules',
      severity: 'error',
      scope: 'folder',
      from: { path: '^src/modules/[^/]+$' },
      to: { path: '^src/modules/', circular: true },
    },
  ],
  options: {
    includeOnly: '^src/modules/',
    exclude: '\\.test\\.ts$|/routes\\.ts$',
    tsPreCompilationDeps: true,
  },
};
