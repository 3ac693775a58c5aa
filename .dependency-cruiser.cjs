const TEST = '\\.test\\.tsx?$';

const mayNotImport = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST },
  to: typeof to === 'string' ? { path: to } : to,
});

// Imports run dev → app → engine → core ← server.
module.exports = {
  forbidden: [
    mayNotImport('core-stands-alone', '^core/', '^(engine|app|server)/'),
    mayNotImport('engine-needs-only-core', '^engine/', '^(app|server)/'),
    mayNotImport('server-needs-only-core', '^server/', '^(engine|app)/'),
    mayNotImport('app-has-no-server', '^app/', '^server/'),
    mayNotImport('no-stand-in-ships', '^(core|engine|app|server)/', '^(dev|test|e2e|bench)/'),
    mayNotImport('rules-need-no-screen', '^(core|engine)/', 'node_modules/(@?react|@?expo)'),
    mayNotImport('phones-have-no-node', '^(core|engine|app)/src/', { dependencyTypes: ['core'] }),
    mayNotImport('screens-hold-no-sql', '^app/', 'node_modules/drizzle-orm'),
    mayNotImport('ui-knows-no-feature', '^app/src/ui/', '^app/src/features/'),
    mayNotImport('adapters-are-handed-in', '^app/src/(?!platform/)', '^app/src/platform/'),
    mayNotImport('no-cycles', '^', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[a-z]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
