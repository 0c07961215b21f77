import { expect, signIn, test } from './support/fixtures.ts'

test('each row of the audit trail says what changed, without being opened', async ({ page, org }) => {
  await org.addUnit(await org.addProject())
  await org.admin.patch('/organization', { optionDays: 1 })
  await signIn(page, org.admin)
  await page.goto('/audit')
  await expect(page.getByText('An option lasts: 7 days → 1 day')).toBeVisible()
  await expect(page.getByText('List price: €300,000')).toBeVisible()
})
