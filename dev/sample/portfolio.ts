import { portfolioRoutes } from '@meokjul/domain/portfolio';
import type { Story } from '.';
import { drawRoom } from './rooms';

/** Oldest first. */
const work = [
  {
    title: '서교동 도예 공방',
    spaceType: 'other',
    areaM2: 39.7,
    durationDays: 14,
    scenes: ['cafe', 'floored'],
    published: false,
    description:
      '작업대와 진열 선반을 한 벽에 모았습니다. 완공 사진을 더 받은 뒤에 공개합니다.',
  },
  {
    title: '상암동 12인 사무실',
    spaceType: 'office',
    areaM2: 148.8,
    durationDays: 21,
    scenes: ['office', 'office', 'kitchen'],
    description:
      '칸막이를 걷어 내고 창가를 모두의 자리로 돌렸습니다. 천장은 노출로 높이고, 바닥은 소리를 먹는 타일 카펫으로 마감했습니다.',
  },
  {
    title: '북한산이 보이는 2층 주택',
    spaceType: 'house',
    areaM2: 165.3,
    durationDays: 63,
    scenes: ['kitchen', 'living', 'bedroom'],
    description:
      '30년 된 주택의 단열과 창호, 배관을 모두 새로 했습니다. 가족이 가장 오래 머무는 주방을 집 한가운데로 옮겼습니다.',
  },
  {
    title: '수납을 늘린 신혼집',
    spaceType: 'apartment',
    areaM2: 59.9,
    durationDays: 24,
    scenes: ['bedroom', 'living', 'kitchen'],
    description:
      '현관부터 주방까지 붙박이장을 이어 짐을 모두 감췄습니다. 침실은 오크 템바보드와 펜던트 조명만으로 차분하게 꾸몄습니다.',
  },
  {
    title: '연남동 골목 카페',
    spaceType: 'shop',
    areaM2: 42.9,
    durationDays: 18,
    scenes: ['cafe', 'cafe'],
    description:
      '좁고 긴 가게에 바를 길게 놓아 혼자서도 운영할 수 있게 했습니다. 테라코타 타일과 황동 조명으로 따뜻한 빛을 냈습니다.',
  },
  {
    title: '볕이 드는 32평 아파트',
    spaceType: 'apartment',
    areaM2: 105.8,
    durationDays: 35,
    scenes: ['living', 'kitchen', 'bedroom', 'living'],
    description:
      '발코니를 확장하고 주방 벽을 터서 남향 볕이 집 안쪽까지 닿습니다.\n\n바닥은 광폭 오크 강마루, 벽은 따뜻한 흰색 도장으로 마감했고, 아일랜드는 식탁을 겸합니다.',
  },
];

export async function addPortfolio({ cast: { designer }, at }: Story) {
  for (const [place, { scenes, ...item }] of work.entries()) {
    at((work.length - place) * 15);
    const photos = await Promise.all(
      scenes.map(async (scene, shot) =>
        designer.upload(await drawRoom(scene, 200 + place * 17 + shot * 5), {
          kind: 'portfolio',
        }),
      ),
    );
    await designer.call(portfolioRoutes.create, {
      body: { published: true, ...item, photoIds: photos.map(({ id }) => id) },
    });
  }
}
