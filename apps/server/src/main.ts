import { resolve } from 'node:path'
import { program } from 'commander'
import { operate } from './commands/operate.ts'
import { restoreBackup } from './commands/restore.ts'
import { serve, serveDemo } from './commands/serve.ts'
import { readSettings } from './platform/settings.ts'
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
program
  .command('create-org')
  .description('print a set-up link for one more organization')
  .action(() => operate('createOrg'))
program
  .command('reset-password')
  .description('print a link with which a user chooses a new password')
  .argument('<email>')
  .action((email: string) => operate('resetPassword', email))
program
  .command('backup')
  .description('write the database, the files and the keys to one archive')
  .argument('<file>')
  .action((file: string) => operate('backup', resolve(file)))
program
  .command('restore')
  .description('load an archive into a new, empty database')
  .argument('<file>')
  .option('--skip-lost-files', 'restore a daily backup although some of the files beside it are lost')
  .action(async (file: string, options: { skipLostFiles?: boolean }) =>
    console.log(await restoreBackup(readSettings(process.env), resolve(file), options)),
  )

try {
  await program.parseAsync()
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
}
