import { button } from './locators.js';

/** By the keyboard, since a notice's banner may be lying over the button. */
export const goBack = (page) => button(page, 'Back').press('Enter');

export const composer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

export const conversation = (page) => page.getByRole('log');

/** A proposal's card, by the time as the card shows it: "3 Feb 20:00". */
export const proposal = (page, time) => page.getByRole('group', { name: `Proposed: ${time}` });

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** Chooses times in the open picker. `day` is as in "Wed 3 Feb". */
export async function chooseTimes(page, day, ...times) {
  await page.getByRole('radio', { name: day }).click();
  for (const time of times) {
    await page.getByRole('checkbox', { name: new RegExp(`^${time}`) }).click();
  }
}
