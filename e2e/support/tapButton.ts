/** Taps the last button with this name, which is the one in an open sheet or dialog. */
export function tapButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}
