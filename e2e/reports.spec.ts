import { once } from 'node:events'
import { mkdtempSync, rmSync } from 'node:fs'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { text } from 'node:stream/consumers'
import { Webhook } from 'standardwebhooks'
import { openApp } from '../apps/server/src/app.ts'
import { issueSetupCode } from '../apps/server/src/features/accounts/setup-codes.ts'
import { readSettings } from '../apps/server/src/platform/settings.ts'
import { clientsOf } from '../apps/server/test/http-client.ts'
import { addContact, expect, reservation, signIn, test } from './support/fixtures.ts'
import { button, choose, dialog, field, fromMenu, link, openTab, shown } from './support/screen.ts'

async function sell(org, seller, unit, ...steps) {
  const sale = await seller.post(
    '/sales',
    reservation(unit, await addContact(seller, { lastName: unit.lot })),
  )
  for (const step of [{ to: 'approved' }, ...steps]) await org.admin.post(`/sales/${sale.id}/steps`, step)
  return sale
}
const TO_THE_DEED = ['signed', 'notaryDeed'].map((to) => ({ to, confirm: true }))

async function openFromMenu(page, wide, name) {
  await page.goto('/stock')
  if (!wide) await openTab(page, 'More')
  await link(page, name).click()
}

test('a report’s figures follow its filters, and open the sales behind them', async ({ page, org, wide }) => {
  const [staff, project] = [await org.addUser('staff', { name: 'Sam' }), await org.addProject()]
  const partner = await org.addUser('partner', { projectIds: [project.id] })
  await signIn(page, staff)
  await openFromMenu(page, wide, 'Reports')
  await expect(shown(page, 'Reports begin with the first approved reservation.')).toBeVisible()

  // Each is 300,000 with VAT and 250,000 before.
  await sell(org, staff, await org.addUnit(project), ...TO_THE_DEED)
  const lost = await sell(org, staff, await org.addUnit(project), {
    to: 'cancelled',
    reason: 'sellerDecision',
  })
  await sell(org, partner, await org.addUnit(project))
  await page.reload()
  await expect(button(page, /\d{4}, Reservations 0, /)).toHaveCount(11)
  await expect(button(page, /Reservations 3, Cancellations 1, Net reservations 2, Deeds 1$/)).toBeVisible()
  await expect(button(page, 'Seller’s decision, 1, 100%')).toBeVisible()

  await page.getByRole('radio', { name: '€ before VAT' }).click()
  await button(page, 'Net reservations, €500,000, 2 units').click()
  const behind = dialog(page).getByRole('link')
  await expect(behind).toHaveText([/A3/, /A2/, /A1/])
  await page.getByRole('radio', { name: '1 Cancellations' }).click()
  await behind.click()
  await expect(page).toHaveURL(`/sales/${lost.id}`)
  await expect(dialog(page)).toHaveCount(0)
  await page.goBack()
  await button(dialog(page), 'Close').click()

  await page.getByRole('tab', { name: 'Salespeople' }).click()
  await button(page, 'Sam · Reservations, €500,000').click()
  await expect(behind).toHaveText([/A2/, /A1/])
  await button(dialog(page), 'Close').click()

  await button(page, 'Channel').click()
  await page.getByRole('checkbox', { name: 'Partners' }).click()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Reservations, €250,000, 1 unit')).toBeVisible()
  await choose(page, 'Period', 'Last quarter')
  await expect(button(page, /\d{4}, Reservations €0, /)).toHaveCount(3)

  await choose(page, 'Period', 'Other dates')
  await page.getByLabel('First day').fill('2021-06-15')
  await page.getByLabel('Last day').fill('2020-02-10')
  await button(page, 'Done').click()
  await expect(dialog(page).getByRole('alert')).toContainText('earlier')
  await page.getByLabel('Last day').fill('2024-02-10')
  await button(page, 'Done').click()
  await expect(button(page, /^\d{4}, Reservations/)).toHaveText([/2021/, /2022/, /2023/, /2024/])
})

test('an admin marks a commission as paid, and a partner sees their own alone', async ({
  page,
  org,
  openPage,
  wide,
}) => {
  const project = await org.addProject()
  const alpha = await org.addUser('partner', { projectIds: [project.id], name: 'Alpha' })
  const beta = await org.addUser('partner', { projectIds: [project.id], name: 'Beta' })
  const rate = { partnerIds: [alpha.id, beta.id], percent: 4, base: 'beforeVat' }
  await org.admin.post(`/projects/${project.id}/commission-rates`, rate)
  await sell(org, alpha, await org.addUnit(project), ...TO_THE_DEED)
  await sell(org, beta, await org.addUnit(project, { price: 120_000_00 }))
  const total = (scope, name) => scope.getByRole('checkbox', { name })

  await signIn(page, org.admin)
  await page.goto('/commissions')
  await expect(total(page, 'Forecast, €4,000')).toBeVisible()
  await total(page, 'Earned, €10,000').click()
  await expect(button(page, /Beta/)).toBeHidden()
  await button(page, /Alpha/).click()
  await button(page, 'Mark as paid').click()
  await button(page, 'Save').click()
  await total(page, 'Paid, €10,000').click()

  const theirs = await openPage(alpha)
  await openFromMenu(theirs, wide, 'Commissions')
  await expect(button(theirs, /A\d · Les Jardins/)).toHaveText([/A1.*€10,000Paid/])
  await button(theirs, 'Export').click()
  const [download] = await Promise.all([
    theirs.waitForEvent('download'),
    button(theirs, 'Export to Excel').click(),
  ])
  expect(download.suggestedFilename()).toMatch(/^Commissions.*\.xlsx$/i)

  await button(page, /Alpha/).click()
  await button(page, 'Mark as unpaid').click()
  await expect(total(page, 'Earned, €10,000')).toBeVisible()
})

const withReceiver = test.extend({
  async receiver({ browserName: _ }, provide) {
    const received = []
    const server = createServer((request, response) => {
      void text(request).then((body) => {
        received.push({ headers: request.headers, body })
        response.end()
      })
    }).listen(0, '127.0.0.1')
    await once(server, 'listening')
    await provide({ url: `http://127.0.0.1:${server.address().port}/hook`, received })
    server.close()
  },
})

async function addWebhook(page, { url }) {
  await button(page, 'New webhook').click()
  await field(page, 'Address').fill(url)
  await button(page, 'Create webhook').click()
}

withReceiver(
  'a key works until it is revoked, and a private webhook is refused',
  async ({ page, request, org, wide, receiver }) => {
    const project = await org.addProject()
    await signIn(page, org.admin)
    await openFromMenu(page, wide, 'Integrations')
    await expect(shown(page, project.id)).toBeVisible()
    await button(page, 'New key').click()
    await field(page, 'Name').fill('Website')
    await button(page, 'Create key').click()
    await expect(dialog(page).getByRole('alert')).toHaveText('Choose at least one.')
    await page.getByRole('checkbox', { name: 'Read the stock' }).click()
    await button(page, 'Create key').click()
    const secret = await dialog(page)
      .getByText(/^\S{30,}$/)
      .innerText()
    const readStock = () =>
      request.get(`/api/public/projects/${project.id}/units`, {
        headers: { authorization: `Bearer ${secret}` },
      })
    await expect(await readStock()).toBeOK()
    await button(page, 'Done').click()
    await expect(page.getByText(secret)).toHaveCount(0)

    await button(page, 'Revoke Website').click()
    await button(dialog(page), 'Revoke').click()
    await expect(shown(page, 'Website')).toHaveCount(0)
    expect((await readStock()).status()).toBe(401)

    await addWebhook(page, receiver)
    await expect(dialog(page).getByRole('alert')).toHaveText('This address is on a private network.')
  },
)

const withPrivateWebhooks = withReceiver.extend({
  async app({ browserName: _ }, provide) {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'crm-webhooks-'))
    const { runtime, listen, close } = await openApp(
      readSettings({ DATA_DIR, WEB_DIR: process.env.WEB_DIR, WEBHOOKS_ALLOW_PRIVATE: 'true' }),
      () => new Date(),
    )
    await runtime.startJobs()
    await provide({ runtime, url: await listen('127.0.0.1', 0) })
    await close()
    rmSync(DATA_DIR, { recursive: true })
  },
  baseURL: ({ app }, provide) => provide(app.url),
  client: ({ app }, provide) => provide(clientsOf(() => Promise.resolve(app.url))),
  setupCode: async ({ app }, provide) => provide(await issueSetupCode(app.runtime.newWork())),
})

withPrivateWebhooks(
  'a webhook’s secret signs its deliveries, which its log shows',
  async ({ page, org, receiver }) => {
    const unit = await org.addUnit(await org.addProject())
    await signIn(page, org.admin)
    await page.goto('/integrations')
    await addWebhook(page, receiver)
    const secret = await dialog(page)
      .getByText(/^whsec_/)
      .innerText()
    await button(page, 'Done').click()

    await org.admin.post('/options', { unitId: unit.id, contactId: (await addContact(org.admin)).id })
    await fromMenu(page, 'Delivery log')
    await expect(async () => {
      await button(page, 'Refresh').click()
      await expect(dialog(page)).toContainText('1 attempt · HTTP 200', { timeout: 1000 })
    }).toPass()
    const [{ body, headers }] = receiver.received
    expect(new Webhook(secret).verify(body, headers).data.projectId).toBe(unit.projectId)

    await button(dialog(page), 'Close').click()
    await fromMenu(page, 'Delete')
    await button(dialog(page), 'Delete').click()
    await expect(shown(page, receiver.url)).toHaveCount(0)
  },
)
