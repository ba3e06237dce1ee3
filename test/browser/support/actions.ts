import { expect, type Page } from '@playwright/test';
import { PASSWORD, type Person } from '../../../dev/server/people';

const named = (name: string | RegExp) => ({ name, exact: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', named(name));
export const field = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', named(name));
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });

/** Text on the screen in front. Screens further down the stack are still in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));

export const tap = (page: Page, name: string | RegExp) =>
  button(page, name).click();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await field(page, name).fill(value);
  }
}

/** Presses a button of the open dialog or sheet. */
export const answer = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', named(name)).click();

export async function chooseDay(page: Page, label: string, day: string) {
  await tap(page, new RegExp(`^${label}:`));
  await page.locator('input[type=date]').fill(day);
  await answer(page, /^(선택|Choose)$/);
  await expect(page.locator('input[type=date]')).toBeHidden();
}

/** Presses a button that opens a picker, and picks these files, by name. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Record<string, Buffer>,
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, buttonName),
  ]);
  await chooser.setFiles(
    Object.entries(files).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}

/** Signs in through the form. */
export async function signInAs(page: Page, { email }: Person) {
  await fill(page, { 이메일: email, 비밀번호: PASSWORD });
  await tap(page, '로그인');
}
