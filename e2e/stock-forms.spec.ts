import { png } from '../apps/server/test/samples.ts'
import { expect, signIn, test } from './support/fixtures.ts'
import { button, choose, field, link, openTab, pickFile, shown } from './support/screen.ts'

async function fillUnit(page, lot, price = '245000,50') {
  await field(page, 'Lot number').fill(lot)
  await choose(page, 'Type', 'T2')
  await field(page, 'Floor').fill('RDC')
  await field(page, 'Surface').fill('44,5 m²')
  await field(page, 'Price with VAT').fill(price)
}

test('acceptance check 1: a new project with two units shows 2 available', async ({ page, org }) => {
  await signIn(page, org.admin)
  await page.goto('/')
  await expect(shown(page, 'No projects yet')).toBeVisible()
  await link(page, 'Create a project').click()
  await field(page, 'Name').fill('Villa Marine')
  await field(page, 'City').fill('Vannes')
  await choose(page, 'Delivery', `Q1 ${new Date().getFullYear() + 1}`)
  await button(page, 'Create project').click()

  await link(page, 'Add unit').last().click()
  await fillUnit(page, 'A1')
  await button(page, 'Save and add another').click()
  await expect(field(page, 'Lot number')).toHaveValue('')
  await expect(field(page, 'Price with VAT')).toHaveValue('')
  await fillUnit(page, 'A2')
  await button(page, 'Save').click()
  await expect(link(page, /A2/)).toContainText('€245,000.50')

  await openTab(page, 'Stock')
  await expect(page).toHaveURL('/stock')
  await expect(page.getByRole('group', { name: '2 Available' })).toBeVisible()
})

test('the unit form shows each mistake under its field, and loses nothing', async ({ page, org }) => {
  const project = await org.addProject()
  await org.addUnit(project, { lot: 'A1' })
  await signIn(page, org.admin)
  await page.goto(`/projects/${project.id}/units/new`)

  await fillUnit(page, ' a1', 'a lot')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('Enter an amount like 245,000 or 245,000.50.')
  await expect(field(page, 'Price with VAT')).toHaveValue('a lot')
  await field(page, 'Price with VAT').fill('245,000.50')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toHaveText('The project already has a unit with this lot number.')

  await field(page, 'Lot number').fill('A2')
  await pickFile(page, button(page, 'Choose a plan'), 'plan.png', 'not a picture')
  await expect(shown(page, 'plan.png')).toBeVisible()
  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('Choose a PDF, or a PNG, JPEG or WebP picture.')
  await pickFile(page, button(page, 'Replace the plan'), 'real.png', png())
  await expect(shown(page, 'real.png')).toBeVisible()
  await button(page, 'Save').click()
  await expect(link(page, /A2/)).toBeVisible()
  expect((await org.admin.get('/units')).items).toMatchObject([
    { lot: 'A1' },
    { lot: 'A2', floor: 0, surfaceM2: 44.5, price: 245_000_50, planUrl: expect.any(String) },
  ])
})

test('a stale edit is refused, and then keeps both people’s changes', async ({ page, org }) => {
  const unit = await org.addUnit(await org.addProject())
  await signIn(page, org.admin)
  await page.goto(`/units/${unit.id}/edit`)
  await field(page, 'Building').fill('B')
  await org.admin.patch(`/units/${unit.id}`, { price: 310_000_00 })

  await button(page, 'Save').click()
  await expect(page.getByRole('alert')).toContainText('A colleague has just changed this.')
  await expect(field(page, 'Price with VAT')).toHaveValue('€310,000')
  await button(page, 'Save').click()
  await expect(page).not.toHaveURL(/edit$/)
  expect(await org.admin.get(`/units/${unit.id}`)).toMatchObject({ building: 'B', price: 310_000_00 })
})

test('a form left open in another tab of the menu is not lost without a question', async ({
  page,
  org,
  wide,
}) => {
  await signIn(page, org.admin)
  await page.goto('/stock')
  await link(page, 'Create a project').click()
  await field(page, 'Name').fill('Typed')
  await openTab(page, 'Contacts')
  await openTab(page, 'Stock')
  if (!wide) await openTab(page, 'Stock')
  await button(page, 'Keep editing').click()
  await expect(field(page, 'Name')).toHaveValue('Typed')
  await openTab(page, 'Stock')
  await button(page, 'Discard').click()
  await expect(page).toHaveURL('/stock')
})

test('a form opened by its address is not dropped by a visit to another tab', async ({ page, org, wide }) => {
  await signIn(page, org.admin)
  await page.goto(`/projects/${(await org.addProject()).id}/edit`)
  await field(page, 'City').fill('Brest')
  await openTab(page, 'Contacts')
  await expect(shown(page, 'No contacts yet')).toBeVisible()
  await openTab(page, 'Stock')
  // A phone's tab opens where it was left; the sidebar leads to the tab's first screen.
  if (wide) await button(page, 'Keep editing').click()
  await expect(field(page, 'City')).toHaveValue('Brest')
})

test('what was typed for a home is neither kept nor in the way once the unit is a parking', async ({
  page,
  org,
}) => {
  await signIn(page, org.admin)
  await page.goto(`/projects/${(await org.addProject()).id}/units/new`)
  await fillUnit(page, 'P1')
  await field(page, 'Outdoor surface').fill('none')
  await choose(page, 'Orientation', 'South')
  await choose(page, 'Type', 'Parking')
  await button(page, 'Save').click()
  await expect(link(page, /P1/)).toBeVisible()
  expect((await org.admin.get('/units')).items).toMatchObject([{ outdoorM2: null, orientation: null }])
})

test('a chosen plan is not dropped without a question, and can be taken back', async ({ page, org }) => {
  const unit = await org.addUnit(await org.addProject())
  await signIn(page, org.admin)
  await page.goto(`/units/${unit.id}/edit`)
  await pickFile(page, button(page, 'Choose a plan'), 'plan.png', png())
  await expect(shown(page, 'plan.png')).toBeVisible()
  await openTab(page, 'Stock')
  await button(page, 'Keep editing').click()
  await button(page, 'Remove plan.png').click()
  await openTab(page, 'Stock')
  await expect(page).toHaveURL('/stock')
})
