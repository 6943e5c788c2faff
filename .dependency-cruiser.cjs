const APP = '^apps/app/src';
const TEST_FILE = '\\.test\\.tsx?$';

function forbidImport(name, from, to) {
  return { name, severity: 'error', from: { path: from, pathNot: TEST_FILE }, to: { path: to } };
}

module.exports = {
  forbidden: [
    {
      name: 'no-runtime-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    forbidImport('source-imports-no-stand-ins', '/src/', '^(apps|packages)/[^/]+/(dev|test)/'),
    forbidImport('packages-import-no-apps', '^packages/[^/]+/src', '^apps/'),
    forbidImport(
      'domain-is-pure',
      '^packages/domain/src',
      '^packages/(?!domain)|node_modules/(react|rxdb|expo)',
    ),
    {
      name: 'shared-code-imports-no-node-modules',
      severity: 'error',
      from: { path: `^packages/[^/]+/src|${APP}`, pathNot: TEST_FILE },
      to: { dependencyTypes: ['core'] },
    },
    forbidImport('app-receives-services', APP, '^packages/api-client|^apps/server'),
    forbidImport('server-imports-no-app', '^apps/server/src', '^apps/app'),
    forbidImport('routes-import-features-only', `${APP}/app/`, `${APP}/(?!features/)`),
    forbidImport(
      'features-import-no-routes-or-rxdb',
      `${APP}/features/`,
      `${APP}/app/|node_modules/rxdb`,
    ),
    forbidImport('sync-imports-no-screens', `${APP}/sync/`, `${APP}/(app|features|ui)/`),
    forbidImport('data-imports-platform-only', `${APP}/data/`, `${APP}/(app|features|ui|sync)/`),
    forbidImport(
      'ui-knows-no-records',
      `${APP}/ui/`,
      `${APP}/(app|features|data|sync)/|^packages/domain/src/records/`,
    ),
    forbidImport('platform-imports-no-app-code', `${APP}/platform/`, `${APP}/(?!platform/)`),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dev/)?(dist|\\.expo)' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
