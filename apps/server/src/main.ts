import { program } from 'commander'
import { createOrg } from './commands/create-org.ts'
import { resetPassword } from './commands/reset-password.ts'
import { serve, serveDemo } from './commands/serve.ts'
import { StartupError } from './platform/startup-error.ts'

const LAN = ['--lan', 'listen on the local network too, and print the address as a QR code'] as const

program.name('new-home-sales-crm')
program
  .command('serve')
  .description('serve the API and the web app')
  .option(...LAN)
  .action(serve)
program
  .command('demo')
  .description('serve sample data, apart from your own')
  .option(...LAN)
  .option('--reset', 'make the sample data again')
  .action(serveDemo)
program.command('create-org').description('print a set-up link for one more organization').action(createOrg)

program
  .command('reset-password')
  .description('print a link with which a user chooses a new password')
  .argument('<email>')
  .action(resetPassword)

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
