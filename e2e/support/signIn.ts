import { fetchSignInCode } from '@hongpan/dev/test/testAccounts';
import { expect } from '@playwright/test';

/** Opens the app at `path` with the session of `account` already stored. */
export async function openSignedIn(page, { token, user }, path = '/') {
  // Once only, so that a reload does not undo a sign-out.
  await page.addInitScript(
    ([sessionToken, userText]) => {
      if (sessionStorage.getItem(sessionToken)) return;
      sessionStorage.setItem(sessionToken, 'stored');
      localStorage.setItem('hongpan.token', sessionToken);
      localStorage.setItem('hongpan.user', userText);
    },
    [token, JSON.stringify({ version: 1, value: user })],
  );
  await page.goto(path);
}

/** Completes the sign-in card that is on screen. */
export async function submitSignInForm(page, api, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  const codeInput = page.getByRole('textbox', { name: 'Verification code' });
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await fetchSignInCode(api, email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
}
