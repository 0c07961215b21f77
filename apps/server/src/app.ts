import type { AddressInfo } from 'node:net'
import { fileURLToPath } from 'node:url'
import { accountEndpoints } from './features/accounts/routes.ts'
import { auditEndpoints } from './features/audit/routes.ts'
import { contactEndpoints } from './features/contacts/routes.ts'
import { remindersJob } from './features/deadlines/remind.ts'
import { deadlinesEndpoint } from './features/deadlines/routes.ts'
import { attachmentEndpoints } from './features/documents/attachments.ts'
import { documentEndpoints } from './features/documents/routes.ts'
import { templateEndpoints } from './features/documents/template-routes.ts'
import { exportEndpoints } from './features/exports/routes.ts'
import { followUpEndpoints } from './features/follow-up/routes.ts'
import { handoverEndpoints } from './features/handover/routes.ts'
import { importEndpoints } from './features/imports/routes.ts'
import { pushJob, pushReceiptsJob } from './features/inbox/push.ts'
import { inboxEndpoints } from './features/inbox/routes.ts'
import { integrationEndpoints } from './features/integrations/routes.ts'
import { deliveryJob } from './features/integrations/webhooks.ts'
import { mailJob } from './features/mail/deliver-mail.ts'
import { mailEndpoints } from './features/mail/routes.ts'
import { messageEndpoints } from './features/messages/routes.ts'
import { newsEndpoints } from './features/news/posts.ts'
import { optionEndJob } from './features/options/expire-options.ts'
import { optionEndpoints } from './features/options/routes.ts'
import { partnerEndpoints } from './features/partners/routes.ts'
import { callLettersJob } from './features/payments/call-letters.ts'
import { paymentEndpoints } from './features/payments/routes.ts'
import { prospectEndpoints } from './features/prospects/routes.ts'
import { registrationEndpoints } from './features/registrations/routes.ts'
import { reportEndpoints } from './features/reports/routes.ts'
import { saleEndpoints } from './features/sales/routes.ts'
import { signatureEndpoints } from './features/signatures/routes.ts'
import { stockEndpoints } from './features/stock/routes.ts'
import type { Endpoint } from './http/endpoint.ts'
import { healthEndpoint } from './http/health.ts'
import { createHttpServer } from './http/server.ts'
import { dailyBackupJob } from './platform/backup/daily.ts'
import { removeFilesJob } from './platform/files.ts'
import type { Job } from './platform/jobs.ts'
import type { Mailer } from './platform/mailer.ts'
import { type Clock, openRuntime } from './platform/runtime.ts'
import type { Settings } from './platform/settings.ts'
import { changeStepEndpoint } from './workflows/change-step.ts'
import { editProjectEndpoint } from './workflows/edit-project.ts'
import { expiryJob } from './workflows/expiry.ts'
import { generationEndpoints } from './workflows/generate-document.ts'
import { mergeEndpoints } from './workflows/merge-contacts.ts'
import { portfolioEndpoints } from './workflows/portfolio.ts'
import { privacyEndpoints } from './workflows/privacy/routes.ts'
import { searchEndpoint } from './workflows/search.ts'
import { setUpEndpoint } from './workflows/set-up.ts'
import { unitEndpoints } from './workflows/units.ts'
import { websiteEndpoints } from './workflows/website.ts'

export const endpoints: Endpoint[] = [
  healthEndpoint,
  setUpEndpoint,
  ...accountEndpoints,
  ...stockEndpoints,
  ...unitEndpoints,
  ...contactEndpoints,
  ...registrationEndpoints,
  ...optionEndpoints,
  ...saleEndpoints,
  ...generationEndpoints,
  ...followUpEndpoints,
  ...signatureEndpoints,
  deadlinesEndpoint,
  changeStepEndpoint,
  editProjectEndpoint,
  ...attachmentEndpoints,
  ...paymentEndpoints,
  ...newsEndpoints,
  ...prospectEndpoints,
  ...partnerEndpoints,
  ...reportEndpoints,
  ...integrationEndpoints,
  ...websiteEndpoints,
  ...privacyEndpoints,
  ...handoverEndpoints,
  ...documentEndpoints,
  ...templateEndpoints,
  ...messageEndpoints,
  ...inboxEndpoints,
  ...mailEndpoints,
  ...auditEndpoints,
  ...portfolioEndpoints,
  ...mergeEndpoints,
  ...importEndpoints,
  ...exportEndpoints,
  searchEndpoint,
]

const jobs: Job[] = [
  expiryJob,
  optionEndJob,
  remindersJob,
  callLettersJob,
  deliveryJob,
  removeFilesJob,
  mailJob,
  pushJob,
  pushReceiptsJob,
]

const WEB_ROOT = fileURLToPath(new URL('../../app/dist', import.meta.url))

export type App = Awaited<ReturnType<typeof openApp>>

/** The whole server, not yet listening and with its jobs not yet running. */
export async function openApp(
  settings: Settings,
  clock: Clock,
  more: { endpoints?: Endpoint[]; mailer?: Mailer } = {},
) {
  const runtime = await openRuntime(settings, clock, [...jobs, ...backupJobs(settings)], more.mailer)
  const http = await createHttpServer(
    runtime,
    [...endpoints, ...(more.endpoints ?? [])],
    settings.webRoot ?? WEB_ROOT,
  )
  return {
    runtime,
    http,
    /** Gives the address at which people open the app. */
    async listen(host: string, port: number): Promise<string> {
      await http.listen({ host, port })
      return runtime.listensOn(host, (http.server.address() as AddressInfo).port)
    },
    async close() {
      await http.close()
      await runtime.close()
    },
  }
}

// Whoever runs a PostgreSQL server schedules its backups too.
function backupJobs({ databaseUrl, demo, backupDir }: Settings): Job[] {
  return databaseUrl || demo ? [] : [dailyBackupJob(backupDir)]
}
