import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import PostalMime from 'postal-mime'
import { SMTPServer } from 'smtp-server'

/** A mail server on loopback. It keeps what it takes in `received`, and takes nothing while `refusing`. */
export async function smtpStub() {
  const stub = { received: [], refusing: false }

  async function receive(stream, { rcptTo }, done) {
    stub.received.push({
      ...(await PostalMime.parse(await buffer(stream))),
      envelope: rcptTo.map(({ address }) => address),
    })
    done()
  }

  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('No'), { user: username }),
    onRcptTo: (_address, _session, done) => done(stub.refusing ? new Error('Mailbox full') : null),
    onData: (stream, { envelope }, done) => void receive(stream, envelope, done),
  })
  await once(smtp.listen(0, '127.0.0.1').unref(), 'listening')
  return Object.assign(stub, {
    url: `smtp://ventes%40example.com:p%40ss@127.0.0.1:${smtp.server.address().port}`,
  })
}
