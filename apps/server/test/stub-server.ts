import { once } from 'node:events'
import { createServer } from 'node:http'
import { buffer } from 'node:stream/consumers'
import { gunzipSync } from 'node:zlib'

/** An outside service on loopback. It keeps what it is sent, and `answer` gives its status and JSON. */
export async function stubServer(answer = (_request) => [200, {}]) {
  const requests = []
  const server = createServer((request, response) => {
    void buffer(request).then((bytes) => {
      const text = (request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes).toString()
      requests.push({ url: request.url, headers: request.headers, text })
      const [status, body] = answer(requests.at(-1))
      response.writeHead(status, { 'content-type': 'application/json', 'access-control-allow-origin': '*' })
      response.end(JSON.stringify(body))
    })
  })
  await once(server.listen(0, '127.0.0.1').unref(), 'listening')
  return { host: `127.0.0.1:${server.address().port}`, requests, close: () => void server.close() }
}
