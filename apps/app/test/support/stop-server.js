module.exports = () => globalThis.server.disconnect()
