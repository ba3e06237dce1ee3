import { seoulDay } from '@meokjul/domain/seoul';
import { stageRoutes } from '@meokjul/domain/stages';
import type { Story } from '.';
import { planAsPdf, planAsPng, type Sheet } from './floorPlans';
import { readNews } from './news';
import { drawRoom, type Scene } from './rooms';
import type { SiteName } from './sites';

/** One pane came the wrong size, so the work has gone on round the windows. */
async function delayWindows({ cast: { staff }, sites }: Story) {
  const { items } = await staff.call(stageRoutes.list, {
    params: sites.english,
  });
  await staff.call(stageRoutes.edit, {
    params: items.find(stage => stage.name === 'Windows'),
    body: { status: 'delayed', pct: 80 },
  });
}

export async function addDrawings(story: Story) {
  const {
    cast: { designer, customer, english, signer, past },
    server,
    sites,
    at,
  } = story;

  async function plan(
    site: SiteName,
    daysAgo: number,
    title: string,
    format: 'pdf' | 'png',
    facts: Partial<Sheet> = {},
  ) {
    at(daysAgo, '15:20');
    const sheet: Sheet = {
      project: sites[site].name,
      title,
      revision: 1,
      day: seoulDay(server.context.clock.now()),
      side: site === 'english' ? 1 : 0,
      ...facts,
    };
    await designer.upload(
      await (format === 'pdf' ? planAsPdf : planAsPng)(sheet),
      { kind: 'floor_plan', projectId: sites[site].id, title },
      `${title} v${sheet.revision}.${format}`,
    );
  }

  async function rendering(
    site: SiteName,
    daysAgo: number,
    title: string,
    scene: Scene,
    seed: number,
  ) {
    at(daysAgo, '16:05');
    await designer.upload(
      await drawRoom(scene, seed),
      { kind: 'rendering', projectId: sites[site].id },
      `${title}.jpg`,
    );
  }

  await delayWindows(story);
  await rendering('finished', 92, '거실 시안', 'living', 8);
  await plan('running', 43, '전체 평면도', 'png');
  await rendering('running', 42, '주방 시안', 'kitchen', 2);
  await rendering('running', 42, '거실 시안', 'living', 5);
  await plan('running', 37, '조명 배치도', 'pdf', { lighting: true });
  await plan('running', 37, '전체 평면도', 'pdf', { revision: 2 });
  await rendering('running', 36, '거실 시안', 'living', 12);
  await plan('english', 26, 'Floor plan', 'pdf');
  await plan('english', 20, 'Floor plan', 'pdf', { revision: 2 });
  await rendering('english', 20, 'Living room', 'living', 3);
  await rendering('toSign', 4, '1층 주방 시안', 'kitchen', 7);
  await readNews(
    [customer, english, signer, past],
    ({ type }) => type === 'drawing',
  );
}
