import { setUpLink } from '../features/accounts/setup-codes.ts'
import { withRuntime } from './with-runtime.ts'

export function createOrg(): Promise<void> {
  return withRuntime(async (work) => {
    console.log(
      `With the server running, open this link to create the organization. It works once:\n${await setUpLink(work)}`,
    )
  })
}
