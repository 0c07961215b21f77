const { formatter } = require('@lingui/format-po')

/** Gives Lingui each message's source, which it compiles by itself outside production. */
exports.process = (source) => {
  const entries = Object.entries(formatter().parse(source, {}))
  const messages = Object.fromEntries(
    entries.map(([id, { translation, message }]) => [id, translation || message]),
  )
  return { code: `exports.messages = ${JSON.stringify(messages)}` }
}
