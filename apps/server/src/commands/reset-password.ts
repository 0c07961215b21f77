import { links } from '@crm/domain/links'
import { issueResetCode } from '../features/accounts/reset-password.ts'
import { accountsWithEmail } from '../features/accounts/sign-in.ts'
import { StartupError } from '../platform/startup-error.ts'
import { withRuntime } from './with-runtime.ts'

/** It prints a link rather than take a password, which would stay in the shell's history. */
export function resetPassword(email: string): Promise<void> {
  return withRuntime(async (work) => {
    const accounts = await accountsWithEmail(work, email.trim().toLowerCase())
    if (accounts.length === 0) throw new StartupError(`No active account has the e-mail ${email}.`)
    console.log('With the server running, open this link to choose a password. It works once, for two hours:')
    for (const account of accounts) {
      console.log(
        `${work.address}${links.passwordReset(await issueResetCode(work, account))}  (${account.orgName})`,
      )
    }
  })
}
