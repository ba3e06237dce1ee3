import { notificationRoutes } from '@meokjul/domain/notifications';
import { projectRoutes } from '@meokjul/domain/projects';
import { addDays, daysBetween, seoulDay } from '@meokjul/domain/seoul';
import { stepWeekdays } from '@meokjul/domain/stagePlan';
import { stageRoutes } from '@meokjul/domain/stages';
import { logRoutes } from '@meokjul/domain/workLogs';
import type { Story } from '.';
import { drawRoom } from './rooms';
import { trades } from './trades';

/** `worked` is how many working days ago the site opened; `photographed` is how many of its last logs have photos. */
const sites = {
  finished: {
    name: '합정동 18평 빌라',
    siteLabel: '서울 마포구 합정동 다온빌라 302호',
    areaM2: 59.5,
    customer: 'past',
    worked: 60,
    photographed: 3,
  },
  planned: {
    name: '성수동 카페 여백',
    siteLabel: '서울 성동구 성수동 여백빌딩 1층',
    areaM2: 46.3,
    worked: -30,
  },
  toSign: {
    name: '연희동 단독주택 리모델링',
    siteLabel: '서울 서대문구 연희동 솔숲길 8',
    areaM2: 132.2,
    customer: 'signer',
    worked: -10,
  },
  english: {
    name: 'Hannam-dong apartment',
    siteLabel: 'Riverside Court 501, Hannam-dong, Seoul',
    areaM2: 112,
    customer: 'english',
    worked: 11,
    photographed: 4,
  },
  running: {
    name: '망원동 한강뜰 아파트',
    siteLabel: '서울 마포구 망원동 한강뜰아파트 103동 1204호',
    areaM2: 84.97,
    customer: 'customer',
    worked: 23,
    photographed: 23,
  },
};
export type SiteName = keyof typeof sites;

const weathers = [
  'clear',
  'clear',
  'cloudy',
  'clear',
  'rain',
  'cloudy',
  'clear',
];
const daysOnSite = trades.flatMap(trade =>
  trade.days.map(summary => ({ summary, scene: trade.scene })),
);
const today = seoulDay(Date.now());

/** The weekday that lies so many weekdays from today, or at a weekend from Monday. */
const weekday = (distance: number) =>
  stepWeekdays(stepWeekdays(addDays(today, -1), 1), distance);

async function addSchedule(
  { cast: { staff } },
  id: string,
  worked: number,
  side: number,
) {
  let first = 0;
  for (const { name, days } of trades) {
    const [plannedStart, plannedEnd] = [
      weekday(first - worked),
      weekday(first + days.length - 1 - worked),
    ];
    const stage = await staff.call(stageRoutes.add, {
      params: { id },
      body: { name: name[side], plannedStart, plannedEnd },
    });
    const pct = Math.min(
      100,
      Math.round(((worked - first) / days.length) * 100),
    );
    if (pct > 0) {
      await staff.call(stageRoutes.edit, {
        params: stage,
        body: {
          pct,
          actualStart: plannedStart,
          actualEnd: pct === 100 ? plannedEnd : null,
        },
      });
    }
    first += days.length;
  }
}

async function addLogs(
  { cast: { staff }, at },
  projectId: string,
  { worked, photographed },
  side: number,
  customer,
) {
  const logged = daysOnSite.slice(0, Math.max(worked, 0));
  for (const [index, { summary, scene }] of logged.entries()) {
    const date = weekday(index - worked);
    const fromLast = logged.length - index;
    at(daysBetween(date, today), `17:${10 + ((index * 7) % 45)}`);
    const photos = await Promise.all(
      Array.from(
        { length: fromLast > photographed ? 0 : fromLast < 4 ? 3 : 2 },
        async (_, shot) =>
          staff.upload(await drawRoom(scene, worked + index * 3 + shot), {
            kind: 'site_photo',
            projectId,
          }),
      ),
    );
    if (fromLast === 2) {
      await customer.call(notificationRoutes.markAllRead);
    }
    await staff.call(logRoutes.post, {
      params: { id: projectId },
      body: {
        date,
        summary: summary[side],
        weather: weathers[index % weathers.length],
        workerCount: 2 + (index % 3),
        photoIds: photos.map(({ id }) => id),
      },
    });
  }
}

export async function addSites(story: Pick<Story, 'cast' | 'at'>) {
  const { cast, at } = story;
  const made = {} as Story['sites'];
  for (const [
    key,
    { customer: who, worked, photographed, ...facts },
  ] of Object.entries(sites)) {
    const customer = cast[who];
    const side = customer?.language === 'en' ? 1 : 0;
    const startDate = weekday(-worked);
    at(Math.max(daysBetween(startDate, today) + 14, 5));
    made[key] = await cast.staff.call(projectRoutes.create, {
      body: {
        ...facts,
        startDate,
        endDate: weekday(daysOnSite.length - 1 - worked),
        status:
          worked >= daysOnSite.length
            ? 'completed'
            : worked > 0
              ? 'in_progress'
              : 'planning',
        customerIds: customer ? [customer.id] : [],
        staffIds: [cast.staff.id, cast.designer.id],
        managerId: cast.staff.id,
      },
    });
    await addLogs(
      story,
      made[key].id,
      { worked, photographed },
      side,
      customer,
    );
    at(0);
    if (customer) {
      await addSchedule(story, made[key].id, worked, side);
    }
  }
  return made;
}
