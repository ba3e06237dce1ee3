import { contractAt } from '../../../server/src/features/contracts/test/fixtures';
import { issueQuote } from '../../../server/src/features/extra-quotes/test/fixtures';
import { photo } from '../../support/photos';
import { newEmail } from '../../support/server';
import { expect, goOffline, pickFiles } from '../support';
import { drawSignature, signaturePad } from '../support/signing';
import { largeItems, LONG_SITE, longNamedSite, type Scene } from './scene';

export async function latecomer({ arrive }: Scene) {
  const me = await arrive(undefined, '?version=0.0.1');
  const title = me.find('heading', 'appUpdate.required.title');
  const isDark = await me.page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  // Or axe would be judging the same theme twice.
  await expect(title).toHaveCSS(
    'color',
    isDark ? 'rgb(248, 250, 252)' : 'rgb(15, 23, 42)',
  );
  await me.look('UpdateNotice blocking');
}

export async function newcomer({ arrive }: Scene) {
  const me = await arrive(undefined, '?version=0.9');
  await me.find('button', 'appUpdate.later').waitFor();
  await me.look('UpdateNotice');
  await me.open('appUpdate.later', 'SignIn');
  await me.open('account.signIn', 'SignIn with faults');
  await me.touch('tab', 'account.byPhone');
  await me.look('SignIn by phone');
  await me.touch('tab', 'account.byEmail');
  await me.peek('account.forgot', 'ResetPassword');
  await me.press('account.signUp');
  await me.type('account.email', newEmail());
  await me.open('account.sendCode', 'SignUp');
  await me.open('account.legal.privacy', 'Legal');
}

export async function prospect({ arrive, cast }: Scene) {
  const me = await arrive(cast.prospect);
  await me.tab('Home empty');
  await me.open('requests.mine', 'MyRequests');
  await me.peek(/18,700,000/, 'Request');
  await me.back();
  await me.tab('Portfolio');
  await me.open('portfolio.spaceType', 'Portfolio filter');
  await me.press('common.close');
  await me.open(/볕이 드는/, 'PortfolioItem');
  await me.open('portfolio.requestQuote', 'RequestForm');
  await me.type('projects.area', '84');
  await me.peek('common.back', 'RequestForm left', 'common.discard.stay');
  await me.type('requests.region', '서울 은평구');
  await me.type('requests.budgetMin', '900,000,000');
  await me.type('requests.budgetMax', '1,200,000,000');
  await me.open('requests.send', 'RequestForm with faults');
  await me.page.getByRole('radio').last().click();
  await me.open('requests.send', 'RequestSent');
}

export async function customer({ arrive, cast }: Scene) {
  const me = await arrive(cast.customer);
  await me.tab('Home');
  await me.open(/망원동/, 'Overview');
  await me.tab('Logs');
  await me.open(/강마루/, 'Log');
  await me.open('media.photo', 'PhotoViewer', { place: 1, total: 3 });
  await me.press('common.close');
  await me.back();
  await me.tab('Drawings');
  await me.peek(/크게 보기|^Enlarge/, 'FileViewer');
  await me.tab('Schedule');
  await me.tab('Documents');
  await me.peek(/공사 계약서|Construction contract/, 'Contract signed');
  await me.peek(/배관 교체/, 'ExtraQuote approved');
  await me.open(/간접 조명/, 'ExtraQuote');
  await me.peek('quotes.reject.open', 'ExtraQuote rejection', 'common.cancel');
  await me.back();
  await me.tab('Chat');
  await goOffline(me.page);
  await me.type('chat.message', '내일 오전에 들러도 될까요?');
  await me.open(/^(보내기|Send)$/, 'Chat offline');
  await me.open('offline.waitingCount', 'Outbox', { count: 1 });
}

export async function accountHolder({ arrive, cast }: Scene) {
  const me = await arrive(cast.customer);
  await me.tab('Notifications');
  await me.tab('MyPage');
  await me.peek('myPage.profile', 'Profile');
  await me.peek('account.email', 'Address');
  await me.peek('myPage.changePassword', 'Password');
  await me.peek('deletion.title', 'DeleteAccount');
  await me.peek('firm.title', 'Firm');
  await me.peek('offline.signOut.button', 'MyPage sign-out', 'common.cancel');
  await goOffline(me.page);
  await me.tab('Portfolio failed');
}

export async function signer({ arrive, server }: Scene) {
  const site = await longNamedSite(server);
  await contractAt(server, site, 'sent', {
    items: largeItems,
    signerName: site.customer.displayName,
  });
  await issueQuote(site, {
    lines: [{ label: largeItems[0].label, qty: 12.5, unitPrice: 18_765_000 }],
  });
  const me = await arrive(site.customer);
  await me.tab('Home long');
  await me.open(LONG_SITE, 'Overview long');
  for (const tab of ['Logs', 'Drawings', 'Chat']) {
    await me.tab(`${tab} empty`);
  }
  await me.tab('Documents long');
  await me.open(/대리석/, 'ExtraQuote long');
  await me.peek('quotes.approve.open', 'QuoteApproval');
  await me.back();
  await me.open(/1,234,567,000/, 'Contract');
  await me.peek('contracts.rewrite.ask', 'Contract rewrite', 'common.cancel');
  await me.touch('checkbox', 'contracts.consent.all');
  await me.open('contracts.signing.start', 'Signing capture');
  await pickFiles(me.page, /^(사진 찍기|Camera)$/, { 'card.jpg': photo });
  await me.find('button', 'idCheck.send').waitFor();
  await me.look('Signing photo');
  await me.press('idCheck.send');
  await signaturePad(me.page).waitFor();
  await me.look('Signing pad');
  await drawSignature(me.page);
  await me.open('contracts.signing.next', 'Signing confirmation');
  await me.touch('checkbox', 'contracts.signing.agree');
  await me.open(/1,234,567,000/, 'Signing done');
}
