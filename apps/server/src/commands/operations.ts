import { existsSync } from 'node:fs'
import { links } from '@crm/domain/links'
import { issueResetCode } from '../features/accounts/reset-password.ts'
import { hasOrganization, setUpLink } from '../features/accounts/setup-codes.ts'
import { accountsWithEmail } from '../features/accounts/sign-in.ts'
import { backUp, type Source } from '../platform/backup/back-up.ts'
import { StartupError } from '../platform/startup-error.ts'
import type { Work } from '../platform/work.ts'
import { listOfLost, reasonOf } from './wording.ts'

/** What an operator can ask for, whether or not the server is running. Each gives the text to print. */
export const operations = { createOrg, resetPassword, backup } satisfies Record<
  string,
  (work: Work, argument: string) => Promise<string>
>

export type Operation = keyof typeof operations

async function createOrg(work: Work): Promise<string> {
  return `With the server running, open this link to create the organization. It works once:\n${await setUpLink(work)}`
}

// It prints a link rather than take a password, which would stay in the shell's history.
async function resetPassword(work: Work, email: string): Promise<string> {
  const accounts = await accountsWithEmail(work, email.trim().toLowerCase())
  if (accounts.length === 0) throw new StartupError(`No active account has the e-mail ${email}.`)
  const lines = [
    'With the server running, open this link to choose a password. It works once, for two hours:',
  ]
  for (const account of accounts)
    lines.push(
      `${work.address}${links.passwordReset(await issueResetCode(work, account))}  (${account.orgName})`,
    )
  return lines.join('\n')
}

async function backup(work: Source, path: string): Promise<string> {
  if (existsSync(path)) throw new StartupError(`${path} already exists. Choose another name.`)
  if (!(await hasOrganization(work)))
    throw new StartupError(
      'There is nothing to back up: this database has no organization. Check DATA_DIR and DATABASE_URL.',
    )
  const { files, lost } = await backUp(work, path).catch((cause: Error) => {
    throw new StartupError(`No backup was written to ${path}: ${reasonOf(cause)}`, { cause })
  })
  const done = `Backed up the database and ${files} files to ${path}`
  if (lost.length === 0) return done
  throw new StartupError(
    files === 0
      ? `${path} holds the database alone: none of its ${lost.length} files was found. Give this command the server’s DATA_DIR and S3 settings.`
      : `${done}, but these were missing or damaged in the store:\n${listOfLost(lost)}`,
  )
}
