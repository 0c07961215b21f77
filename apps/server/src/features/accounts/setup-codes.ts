import { refuse } from '@crm/domain/errors'
import { normalizeCode, randomCode, sha256 } from '../../platform/secrets.ts'
import type { Work, WorkTx } from '../../platform/work.ts'

const SETUP_CODE_LIFE_MS = 7 * 24 * 60 * 60 * 1000

export async function issueSetupCode({ db, now }: Work): Promise<string> {
  const code = randomCode()
  const expiresAt = new Date(now.getTime() + SETUP_CODE_LIFE_MS)
  await db
    .insertInto('setupCodes')
    .values({ codeHash: sha256(code), expiresAt })
    .execute()
  return code
}

export async function spendSetupCode(tx: WorkTx, typed: string): Promise<void> {
  const used = tx.db
    .deleteFrom('setupCodes')
    .where('codeHash', '=', sha256(normalizeCode(typed)))
    .where('expiresAt', '>', tx.now)
  if ((await used.executeTakeFirstOrThrow()).numDeletedRows === 0n) refuse({ code: 'code_invalid' })
  // Each start before the first set-up printed its own link, and old logs must not open a second organization.
  if (!(await hasOrganization(tx))) await tx.db.deleteFrom('setupCodes').execute()
}

export async function hasOrganization({ db }: Pick<Work, 'db'>): Promise<boolean> {
  return (await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst()) !== undefined
}

export async function setUpLink(work: Work): Promise<string> {
  return `${work.address}/setup?code=${await issueSetupCode(work)}`
}
