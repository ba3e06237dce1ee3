import { fillFirm } from '../../server/src/features/contracts/test/fixtures';
import { issueQuote } from '../../server/src/features/extra-quotes/test/fixtures';
import { button, expect, tap, test } from './support';

/** What the keyboard leaves of a 360 × 640 phone. */
const viewport = { width: 360, height: 350 };

test('above the keyboard, a dialog shows its field’s error and its submit button together', async ({
  server,
  phone,
}) => {
  await fillFirm(server);
  const site = await server.site();
  await issueQuote(site);
  const page = await phone(site.customer, { viewport });
  await tap(page, /망원동/);
  await tap(page, /추가 견적 1호를 확인해 주세요/);
  await tap(page, '거절');

  await tap(page, /견적 거절$/);

  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(button(page, /견적 거절$/)).toBeInViewport();
});
