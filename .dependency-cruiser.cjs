const SOURCE = { pathNot: '\\.test\\.tsx?$' };
const only = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: `^${from}/`, ...SOURCE },
  to: { path: '^(packages|apps|tests|scripts|bench)/', pathNot: [from, ...allowed].map((path) => `^${path}/`) },
});
const never = (name, from, to) => ({ name, severity: 'error', from: { ...SOURCE, ...from }, to });

module.exports = {
  forbidden: [
    only('kernel-stands-alone', 'packages/kernel', []),
    only('ui-stands-alone', 'packages/ui', []),
    only('domain-knows-only-the-kernel', 'packages/domain', ['packages/kernel']),
    only('sync-knows-only-the-kernel', 'packages/sync', ['packages/kernel']),
    only('server-knows-no-screens', 'apps/server', ['packages/(kernel|domain|sync)']),
    only('app-knows-no-server', 'apps/app', ['packages']),
    never('platform-knows-no-feature', { path: '^apps/[^/]+/src/platform/' }, { path: '^apps/[^/]+/src/features/' }),
    never(
      'device-code-needs-no-node',
      { path: '^(apps/app|packages/[^/]+)/src/(?!server/)' },
      { dependencyTypes: ['core'] },
    ),
    never(
      'device-code-has-no-sync-server',
      { path: '^(apps/app|packages/sync)/src/(?!server/)' },
      { path: '^packages/sync/src/server/' },
    ),
    never(
      'only-the-store-knows-watermelondb',
      { pathNot: '^apps/app/src/platform/database/' },
      { path: '@nozbe/watermelondb' },
    ),
    never('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    never('no-unresolved-imports', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
