export const signInButton = (page) => page.getByRole('button', { name: 'Sign in' });

export async function signIn(page, { email, password = 'correct horse' }) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await signInButton(page).click();
}

/** What the app has stored once `person` has signed in. */
export function signedInStorage({ id, token, user }, role) {
  const values = {
    'device:session': { token, userId: id },
    [`account:${id}:user`]: user,
    ...(role && { [`account:${id}:role`]: role }),
  };
  return Object.entries(values).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
