import { readFileSync } from 'node:fs'
import { strFromU8, unzipSync } from 'fflate'
import { addContact, expect, signIn, test } from './support/fixtures.ts'
import { button, dialog, field, fromMenu, link, shown } from './support/screen.ts'

const row = (page, start) => page.getByRole('button', { name: new RegExp(`^${start}`) })
const tick = (page, name) => page.getByRole('checkbox', { name, exact: true }).click()

test('a prospect’s wishes find units, and their stage and timeline follow the facts', async ({
  page,
  org,
}) => {
  const project = await org.addProject()
  const unit = await org.addUnit(project, { lot: 'F1' })
  await org.addUnit(project, { lot: 'F2', price: 400_000_00 })
  await org.addUnit(project, { lot: 'F3', type: 'T2' })
  const contact = await addContact(org.admin, { notes: 'Wants a terrace' })
  const rival = await addContact(org.admin, { firstName: 'Loïc' })
  await signIn(page, org.admin)
  await page.goto(`/contacts/${contact.id}`)
  await expect(shown(page, 'New')).toBeVisible()
  await row(page, 'Wishes').click()
  await tick(page, 'T3')
  await field(page, 'Budget').fill('350000')
  await button(page, 'Save').click()
  await expect(link(page, /^F\d/)).toHaveText([/^F1/])

  await page.getByRole('radio', { name: 'Visit' }).click()
  await field(page, 'Notes').fill('Liked the view')
  await button(page, 'Save visit').click()
  await expect(shown(page, 'In touch')).toBeVisible()
  await fromMenu(page, 'Mark as lost')
  await button(page, 'Over budget').click()
  await button(page, 'Mark as lost').click()
  await expect(shown(page, 'Lost')).toBeVisible()
  await button(page, 'Follow up again').click()
  await expect(shown(page, 'In touch')).toBeVisible()

  await org.admin.post('/options', { unitId: unit.id, contactId: contact.id })
  await org.admin.post(`/units/${unit.id}/waiting-list`, { contactId: rival.id })
  await page.goto('/contacts')
  await button(page, 'Stage').click()
  await tick(page, 'Option')
  await page.keyboard.press('Escape')
  await expect(link(page, /Lefèvre/)).toHaveText([/Hélène/])
  await link(page, /Hélène/).click()
  await expect(page.getByRole('list', { name: 'History' }).getByRole('listitem')).toHaveText([
    /^Option on lot F1/,
    /^Liked the viewVisit/,
    /^Wants a terraceNote/,
  ])
  await page.goto(`/contacts/${rival.id}`)
  await expect(shown(page, 'No. 1 in line')).toBeVisible()
})

test('a website’s lead opens from the Inbox, is called from To do, and is given another day', async ({
  page,
  org,
  client,
}) => {
  const { secret } = await org.admin.post('/api-keys', { name: 'Website', scopes: ['leads'] })
  const { contactId } = await client({ token: secret }).post('/leads', {
    lastName: 'Belkacem',
    phone: '0639980077',
  })
  await signIn(page, org.admin)
  await page.goto('/sales')
  await expect(link(page, /^Call back/)).toHaveText(/^Call backBelkacem(Today)?$/)
  await expect(link(page, /^Call back/)).toHaveAttribute('href', `/contacts/${contactId}`)
  await row(page, 'Call, Call back').click()
  await field(page, 'What was said').fill('Has a deposit')
  await button(page, 'Save call').click()
  await expect(dialog(page)).toBeHidden()
  await expect(link(page, /^Call back/)).toBeHidden()

  await page.goto('/inbox')
  await page.getByText('New enquiry from the website').click()
  await expect(shown(page, 'Has a deposit')).toBeVisible()
  await row(page, 'Call back on').click()
  await button(page, 'In a week').click()
  await expect(row(page, 'Call back on')).toContainText('in 7 days')
})

test('consent is recorded beside the call button, with its source and end, and withdrawn', async ({
  page,
  org,
}) => {
  const contact = await addContact(org.admin, { phone: '0639980077' })
  await signIn(page, org.admin)
  await page.goto(`/contacts/${contact.id}`)
  await row(page, 'Sales calls').click()
  await button(page, 'Record consent').click()
  await expect(page.getByRole('alert')).toHaveText('This is required.')
  await field(page, 'How it was given').fill('Home fair')
  await button(page, 'Record consent').click()
  await expect(row(page, 'Sales calls')).toHaveText(/Agreed until .+Home fair · \d/)
  await expect(row(page, 'Marketing mail')).toContainText('No consent recorded')
  await row(page, 'Sales calls').click()
  await button(page, 'Withdraw consent').click()
  await expect(row(page, 'Sales calls')).toContainText('Consent withdrawn')
})

test('an admin exports a person, cannot erase them during an option, and does after three silent years', async ({
  page,
  org,
  clock,
}) => {
  const contact = await addContact(org.admin)
  await org.admin.post('/options', {
    unitId: (await org.addUnit(await org.addProject())).id,
    contactId: contact.id,
  })
  await signIn(page, org.admin)
  await page.goto(`/contacts/${contact.id}`)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    fromMenu(page, 'Export personal data'),
  ])
  expect(strFromU8(unzipSync(readFileSync(await download.path()))['data.json'])).toContain(contact.email)
  await fromMenu(page, 'Anonymize')
  await expect(page.getByRole('alert')).toHaveText('This person holds an option. Release it first.')
  await expect(button(page, 'Anonymize')).toBeDisabled()

  await page.goto('about:blank')
  await clock.advance({ days: 1150 })
  await signIn(page, org.admin)
  await page.goto('/contacts')
  await fromMenu(page, 'Contacts to erase')
  await button(page, 'Anonymize, Hélène Lefèvre').click()
  await expect(shown(page, 'No document has to be kept.')).toBeVisible()
  await button(page, 'Anonymize').click()
  await expect(shown(page, 'Nobody to erase')).toBeVisible()
  await expect(shown(page, 'No contacts yet')).toBeVisible()
})
