import { expect } from './fixtures.js';
import { button } from './locators.js';

export async function chooseProof(
  page,
  buffer,
  { name = '学年だより.JPG', mimeType = 'image/jpeg', by = 'Choose a file' } = {},
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, by).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

export async function fillChild(page, typed, schoolName) {
  await page.getByRole('textbox', { name: 'School', exact: true }).fill(typed);
  await page.getByRole('button', { name: new RegExp(`(^| )${schoolName}`) }).click();
  await page.getByRole('radio', { name: '2nd year' }).click();
}

/** Ticks the three conditions of an approval, which is not on offer until the last. */
export async function tickAll(desk) {
  for (const name of ['The school’s name', 'An issue date', 'The grade']) {
    await expect(button(desk, 'Approve')).toBeDisabled();
    await desk.getByRole('checkbox', { name }).click();
  }
}
