export const signInButton = (page) => page.getByRole('button', { name: 'Sign in' });

export async function signIn(page, { email, password = 'correct horse' }) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await signInButton(page).click();
}
