import { LONG_SITE, type Scene } from './scene';

export async function siteManager({ arrive, cast }: Scene) {
  const me = await arrive(cast.staff);
  await me.tab('Projects');
  await me.peek('projects.create', 'ProjectForm');
  await me.page.getByPlaceholder(/검색|Search/).fill('한강뜰');
  await me.open(/망원동 한강뜰/, 'Overview for staff');
  await me.open('projects.actions', 'Overview actions');
  await me.peek('logs.write', 'LogForm');
  await me.touch('tab', 'tabs.Logs');
  await me.press(/강마루/);
  await me.open('logs.actions', 'Log actions');
  await me.peek('logs.addPhotos', 'AddPhotos');
  await me.back();
  await me.tab('Drawings for staff');
  await me.peek('drawings.upload', 'DrawingForm');
  await me.tab('Schedule for staff');
  await me.peek(/철거/, 'StageForm');
  await me.peek('schedule.reorder', 'StageOrder');
  await me.touch('tab', 'tabs.Documents');
  await me.press('projects.issueQuote');
  await me.type('quotes.form.label', '대리석', { place: 1 });
  await me.page.getByLabel(/단가|Unit price/).fill('18,765,000');
  await me.look('ExtraQuoteForm');
  await me.abandon();
  await me.back();
  await me.page.getByPlaceholder(/검색|Search/).fill('성수동');
  await me.press(/성수동/);
  await me.peek('projects.noCustomer', 'Customers');
  await me.tab('Schedule empty');
  await me.open('schedule.fromTemplate', 'ScheduleTemplate');
}

export async function designer({ arrive, cast }: Scene) {
  const me = await arrive(cast.designer);
  await me.tab('Inbox');
  await me.open(/진관동/, 'Request for staff');
  await me.peek('requests.answer', 'RequestAnswer');
  await me.back();
  await me.touch('radio', 'inbox.kind.rewrite');
  await me.open(/Hannam/, 'Contract to rewrite');
  await me.open('contracts.rewrite.accept', 'ContractForm');
  await me.press('contracts.paste.open');
  await me.type('contracts.paste.field', '철거\t1,200,000\n합계\t1,200,000');
  await me.look('ContractForm paste');
  await me.press('contracts.paste.add', { count: 1 });
  await me.abandon();
  await me.touch('tab', 'tabs.Portfolio');
  await me.press(/볕이 드는/);
  await me.open('portfolio.actions', 'PortfolioItem actions');
  await me.open('portfolio.edit', 'PortfolioForm');
}

export async function owner({ arrive, cast }: Scene) {
  const me = await arrive(cast.admin);
  await me.touch('tab', 'tabs.Inbox');
  await me.touch('radio', 'inbox.kind.id_review');
  await me.open(LONG_SITE, 'IdReview');
  await me.peek('idCheck.review.pass', 'IdReview approval', 'common.cancel');
  await me.back();
  await me.tab('MyPage for an admin');
  await me.peek('firm.edit', 'FirmForm');
  await me.open('appUpdate.policy', 'VersionPolicyForm');
}
