const SERVER = 'apps/server/src'
const APP = 'apps/app/src'

/** Each layer may import those after it. Names that share a layer do not import one another. */
function layered(root, layers) {
  const pathOf = (name) => `^${root}/${name}[/.]`
  return layers.flatMap((layer, depth) =>
    layer.flatMap((name) => {
      const above = layers
        .slice(0, depth + 1)
        .flat()
        .filter((other) => other !== name)
      return above.length === 0 ? [] : forbid(`${name}-imports-upwards`, pathOf(name), above.map(pathOf))
    }),
  )
}

function forbid(name, from, to) {
  return { name, severity: 'error', from: { path: from }, to: { path: to } }
}

module.exports = {
  forbidden: [
    ...layered(SERVER, [
      ['main'],
      ['commands'],
      ['demo'],
      ['app'],
      ['workflows'],
      ['features'],
      ['http'],
      ['access'],
      ['platform'],
    ]),
    ...layered(`${SERVER}/features`, [
      ['reports', 'partners', 'prospects'],
      ['imports', 'exports', 'deadlines'],
      ['handover'],
      ['signatures', 'payments', 'news'],
      ['follow-up'],
      ['sales'],
      ['options'],
      ['registrations'],
      ['stock', 'contacts', 'documents', 'messages'],
      ['accounts', 'integrations'],
      ['inbox', 'mail', 'audit'],
    ]),
    ...layered(APP, [
      ['app'],
      ['background', 'navigation'],
      ['screens'],
      ['features'],
      ['data', 'ui'],
      ['platform'],
    ]),
    forbid('domain-imports-an-app', '^packages/', '^apps/'),
    forbid(
      'domain-is-not-pure',
      '^packages/',
      'node_modules/(?!zod|ibantools|date-easter|temporal-polyfill|libphonenumber-js)',
    ),
    forbid('server-imports-the-app', '^apps/server/', '^apps/app/'),
    forbid('app-imports-the-server', '^apps/app/', '^apps/server/'),
    {
      name: 'cycle',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'unresolved', severity: 'error', from: {}, to: { couldNotResolve: true } },
  ],
  options: {
    // The TypeScript 7 compiler has no API for it to call.
    parser: 'swc',
    exclude: '\\.test\\.ts$',
    doNotFollow: 'node_modules',
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
      extensions: ['.ts', '.tsx', '.js'],
    },
  },
}
