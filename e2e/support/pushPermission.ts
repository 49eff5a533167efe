/** Sets the fake push service's permission through the dev menu: `Granted` or `Denied`. */
export async function setPushPermission(page, label) {
  await page.getByTestId('dev-menu-button').tap();
  await page.getByRole('radio', { name: label }).tap();
  await page.getByRole('dialog').getByRole('button').first().tap();
}
