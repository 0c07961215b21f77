import { addContact, expect, signIn, test } from './support/fixtures.ts'
import { button, dialog, link, shown } from './support/screen.ts'

test('acceptance check 5: a client whom partner A has registered is refused to partner B as a duplicate', async ({
  page,
  org,
  openPage,
}) => {
  const projectIds = [(await org.addProject()).id]
  const [a, b] = [
    await org.addUser('partner', { projectIds, name: 'Agence Alpha' }),
    await org.addUser('partner', { projectIds }),
  ]
  const contact = await addContact(a)
  await addContact(b, { firstName: 'H.', email: contact.email.toUpperCase() })

  await signIn(page, a)
  await page.goto(`/contacts/${contact.id}`)
  await button(page, 'Register on a project').click()
  await expect(dialog(page)).toContainText('No other partner has registered this client')
  await button(page, 'Register client').click()
  await expect(dialog(page)).toContainText('Registration accepted')

  const rival = await openPage(b)
  await rival.goto('/sales')
  await rival.getByRole('tab', { name: 'Registrations' }).click()
  await button(rival, 'Register a client').click()
  await rival.getByRole('button', { name: /H\. Lefèvre/ }).click()
  await expect(dialog(rival)).toContainText('already registered on the project')
  await button(rival, 'Register client').click()
  await expect(dialog(rival).getByRole('alert')).toContainText('Refused as a duplicate')
  await button(rival, 'Done').click()
  await expect(link(rival, /Lefèvre/)).toHaveText([/H\. Lefèvre.*Refused/])
  await expect(rival.getByText('Agence Alpha')).toHaveCount(0)
})

test('a partner sees their quota left, which leads to their own options alone', async ({ page, org }) => {
  const project = await org.addProject()
  const partner = await org.addUser('partner', { projectIds: [project.id], optionQuota: 3 })
  await signIn(page, partner)
  await page.goto('/stock')
  await expect(shown(page, '3 options left out of 3.')).toBeVisible()
  for (const [user, lastName] of [
    [org.admin, 'Theirs'],
    [partner, 'Ours'],
  ]) {
    await user.post('/options', {
      unitId: (await org.addUnit(project)).id,
      contactId: (await addContact(user, { lastName })).id,
    })
  }
  await link(page, '2 options left out of 3.').click()
  await expect(link(page, /Hélène/)).toHaveText([/Hélène Ours/])
})
