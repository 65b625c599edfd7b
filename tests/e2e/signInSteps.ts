import { expect } from './support';

export const codeCells = (page) => page.getByRole('textbox', { name: 'Code digit' });

export function newestCode(server, email) {
  return server.mailbox.mailTo(email)[0].text.match(/\d{6}/)[0];
}

export async function askForCode(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(codeCells(page).first()).toBeFocused();
}

export async function signInByCode(page, server, email) {
  await askForCode(page, email);
  await page.keyboard.type(newestCode(server, email));
}
