import { expect, PASSWORD, signIn, test } from './support/fixtures.ts'
import { button, downloadedText, field, link, openTab, pickFile } from './support/screen.ts'

test('an admin uploads a body, inserts a field, previews it, and is told of an unknown one', async ({
  page,
  org,
}) => {
  // With no viewer of its own, a browser downloads the preview.
  await page.addInitScript(() => Object.defineProperty(navigator, 'pdfViewerEnabled', { value: false }))
  await signIn(page, org.admin)
  await page.goto('/templates')
  await link(page, 'New template').click()
  await field(page, 'Name').fill('Welcome letter')
  await pickFile(
    page,
    button(page, 'Upload a text file'),
    'letter.txt',
    Buffer.from('Bienvenue, chère !', 'latin1'),
  )
  const text = field(page, 'Text')
  await expect(text).toHaveValue('Bienvenue, chère !')
  await text.click()
  await text.press('End')
  await text.press('ArrowLeft')
  await button(page, 'Insert a field').click()
  await button(page.getByRole('group', { name: 'First buyer' }), 'First name buyer.firstName').click()
  await expect(text).toHaveValue('Bienvenue, chère {{ buyer.firstName }}!')
  expect(await downloadedText(page, button(page, 'Preview'))).toContain('Bienvenue, chère Léa!')

  await text.fill('{{ buyer.nickname }}')
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toHaveText('These fields do not exist: buyer.nickname')
  await expect(page.getByRole('alert')).toBeInViewport()
  await text.fill('{{ buyer.name }}')
  await button(page, 'Save').click()
  await link(page, /Welcome letter/).click()
  await expect(field(page, 'Text')).toHaveValue('{{ buyer.name }}')
})

test('a template being typed outlives the end of the session, and is gone once saved or discarded', async ({
  page,
  org,
  client,
  wide,
}) => {
  await signIn(page, org.admin)
  await page.goto('/templates')
  await link(page, 'New template').click()
  await field(page, 'Text').fill('A long letter')

  const { resetCode } = await org.admin.post(`/users/${org.admin.id}/password-reset`)
  await client().post('/auth/reset-password', { code: resetCode, password: PASSWORD })
  await field(page, 'E-mail').fill(org.admin.email)
  await field(page, 'Password').fill(PASSWORD)
  await page.keyboard.press('Enter')
  await expect(field(page, 'Text')).toHaveValue('A long letter')

  // Only a phone's Back closes a form that was opened by its address. At a desk it stays beneath the list.
  if (wide) await field(page, 'Name').fill('Welcome letter')
  else await button(page, 'Back').click()
  await button(page, wide ? 'Save' : 'Discard').click()
  await expect(field(page, 'Text')).toBeHidden()
  if (!wide) await openTab(page, 'More')
  await link(page, 'Templates').first().click()
  await link(page, 'New template').click()
  await expect(field(page, 'Text')).toHaveValue('')
})
