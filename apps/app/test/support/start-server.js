const { fork } = require('node:child_process')
const { once } = require('node:events')
const { join } = require('node:path')

module.exports = async () => {
  globalThis.server = fork(join(__dirname, '../../../../e2e/support/server.ts'), { execArgv: [] })
  const [url] = await once(globalThis.server, 'message')
  process.env.TEST_SERVER_URL = url
}
