import assert from 'node:assert/strict';
import { test } from 'node:test';
import { projectRoutes as routes } from '@meokjul/domain/projects';
import { stageRoutes } from '@meokjul/domain/stages';
import { refused, serverForFile } from '../../../../../test/support';
import { postLog, sitePhoto } from '../../work-logs/test/fixtures';

const server = await serverForFile();
const searched = await server.site({
  name: '합정 Loft',
  siteLabel: '부산 해운대',
});
const searchProjectIds = async (q: string, person = searched.staff) =>
  (await person.call(routes.list, { query: { q } })).items.map(({ id }) => id);

test('a customer lists only their own projects, each with all that its card shows', async () => {
  const [site] = await Promise.all([server.site(), server.site()]);
  const { staff, customer, params } = site;
  assert.deepEqual(
    [site.project.progressPct, site.project.currentStage],
    [0, null],
  );
  for (const [name, pct] of [
    ['철거', 100],
    ['창호', 0],
    ['목공', 33],
  ]) {
    const stage = await staff.call(stageRoutes.add, {
      params,
      body: { name, plannedStart: '2026-03-02', plannedEnd: '2026-03-03' },
    });
    await staff.call(stageRoutes.edit, { params: stage, body: { pct } });
  }
  const photoId = await sitePhoto(site);
  await postLog(site, { photoIds: [photoId] });
  await postLog(site, { date: '2026-03-05' });

  const { items } = await customer.call(routes.list);
  assert.deepEqual(
    items.map(card => [
      card.id,
      card.progressPct,
      card.currentStage.name,
      card.latestLogDate,
      card.coverPhotoId,
    ]),
    [[params.id, 44, '목공', '2026-03-05', photoId]],
  );
});

test('search finds words in any spacing, and takes wildcards as text', async () => {
  const { staff, project } = await server.site({
    name: '래미안 퍼스티지 100%',
  });
  const idsFor = async q =>
    (await staff.call(routes.list, { query: { q } })).items.map(({ id }) => id);
  for (const q of ['래미안퍼스티지', '퍼스티지 김고객'.normalize('NFD'), '%']) {
    assert.deepEqual(await idsFor(q), [project.id], q);
  }
  assert.deepEqual(await idsFor("_' or 1=1"), []);
});

test('search finds two syllables inside a word', async () => {
  assert.deepEqual(await searchProjectIds('운대'), [searched.project.id]);
});

test('search ignores case', async () => {
  assert.deepEqual(await searchProjectIds('lOFT'), [searched.project.id]);
});

test("search needs a word's characters in order", async () => {
  assert.deepEqual(await searchProjectIds('대운'), []);
});

test('search needs every word', async () => {
  assert.deepEqual(await searchProjectIds('합정 제주'), []);
});

test('a search word does not match across the name and the site', async () => {
  assert.deepEqual(await searchProjectIds('Loft부산'), []);
});

test("a customer's search finds only their own projects", async () => {
  await server.site();
  assert.deepEqual(await searchProjectIds('김고객', searched.customer), [
    searched.project.id,
  ]);
});

test('an edit is checked against what is stored', async () => {
  const { staff, customer, params } = await server.site();
  const edit = body => staff.request(routes.edit, { params, body });
  await refused(edit({ endDate: '2026-01-01' }), 422, {
    endDate: 'ends_before_start',
  });
  await refused(edit({ managerId: customer.id }), 422, {
    managerId: 'person_unknown',
  });
  await refused(edit({ customerIds: [staff.id] }), 422, {
    customerIds: 'person_unknown',
  });
  assert.deepEqual((await edit({ status: 'completed' })).body.customerIds, [
    customer.id,
  ]);
});
