import { invitationRoutes } from '@meokjul/domain/invitations';
import { portfolioRoutes } from '@meokjul/domain/portfolio';
import { monthFrom, requestRoutes } from '@meokjul/domain/quoteRequests';
import type { Story } from '.';
import { drawRoom } from './rooms';

const inMonths = (ahead: number) => monthFrom(new Date(), ahead);

/** Three quote requests at different points, and an invitation for staff to confirm. */
export async function addRequests({ cast, sites, at }: Story) {
  const { prospect, invited, past, designer, staff } = cast;

  at(9, '20:40');
  const quoted = await prospect.call(requestRoutes.send, {
    body: {
      spaceType: 'house',
      areaM2: 72.7,
      region: '경기 고양시 덕양구',
      budgetMin: 15_000_000,
      budgetMax: 20_000_000,
      startMonth: inMonths(2),
      notes: '부모님 댁 주방과 욕실만 고치려고 합니다. 문턱을 없애고 싶어요.',
    },
  });
  at(7, '11:20');
  await designer.call(requestRoutes.answer, {
    params: quoted,
    body: {
      status: 'quoted',
      quotedAmount: 18_700_000,
      staffReply:
        '주방 가구 교체, 욕실 1개 전체 공사, 문턱 제거까지 부가세 포함 금액입니다. 실측하면 조금 달라질 수 있으니 편한 날짜를 전화로 알려 주세요.',
    },
  });

  at(3, '14:05');
  const reviewed = await past.call(requestRoutes.send, {
    body: {
      spaceType: 'office',
      areaM2: 66.1,
      region: '서울 마포구 서교동',
      budgetMin: 25_000_000,
      budgetMax: 35_000_000,
      startMonth: inMonths(3),
      notes:
        '집 공사가 마음에 들어 사무실도 부탁드립니다. 6명이 쓰고 회의실이 하나 필요합니다.',
    },
  });
  at(2, '09:30');
  await designer.call(requestRoutes.answer, {
    params: reviewed,
    body: {
      status: 'reviewing',
      staffReply:
        '다시 찾아 주셔서 감사합니다. 배치안을 잡아 보고 견적을 드리겠습니다.',
    },
  });

  at(2, '16:10');
  await staff.call(invitationRoutes.invite, {
    params: sites.planned,
    body: { address: invited.email },
  });

  at(1, '21:15');
  const { items } = await prospect.call(portfolioRoutes.list);
  const photos = await Promise.all(
    ['living', 'kitchen'].map(async scene =>
      prospect.upload(await drawRoom(scene, 310), { kind: 'reference' }),
    ),
  );
  await prospect.call(requestRoutes.send, {
    body: {
      spaceType: 'apartment',
      areaM2: 84.97,
      region: '서울 은평구 진관동',
      budgetMin: 40_000_000,
      budgetMax: 55_000_000,
      startMonth: inMonths(1),
      notes:
        '이사 전 4주 동안 전체 공사를 하고 싶습니다. 밝은 나무 바닥과 아일랜드 주방을 생각하고 있어요.',
      referenceFileIds: photos.map(({ id }) => id),
      portfolioItemId: items[0].id,
    },
  });
}
