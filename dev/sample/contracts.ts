import { contractRoutes } from '@meokjul/domain/contracts';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import type { Project } from '@meokjul/domain/projects';
import { daysBetween, seoulDay } from '@meokjul/domain/seoul';
import type { Story } from '.';
import { handwritingOf } from '../server/handwriting';
import type { Person } from '../server/people';
import { readNewsOf } from './news';

/** Invented prices, in won for each square metre of floor. */
const priceList = {
  '보양·철거 및 폐기물 처리': 45_000,
  '설비·방수 공사': 38_000,
  '창호 교체 (이중창)': 112_000,
  '전기 배선 및 조명': 42_000,
  '목공사 (천장·문틀·몰딩)': 66_000,
  '타일·욕실 공사': 86_000,
  '도장·필름·도배': 58_000,
  '바닥 (강마루)': 44_000,
  '주방·붙박이 가구': 74_000,
  '입주 청소': 0,
};

const daysAgo = (day: string) => daysBetween(day, seoulDay(Date.now()));

const issue = ({ cast }: Story, site: Project, signer: Person) =>
  cast.staff.call(contractRoutes.issue, {
    params: { id: site.id },
    body: {
      signerId: signer.id,
      signerName: signer.displayName,
      items: Object.entries(priceList).map(([label, rate]) => ({
        label,
        amount: Math.round((rate * site.areaM2) / 100_000) * 100_000,
      })),
    },
  });

async function addSigned(story: Story, site: Project, signer: Person) {
  const { cast, at } = story;
  const issued = daysAgo(site.startDate) + 10;
  at(issued, '16:20');
  const contract = await issue(story, site, signer);
  const params = { id: contract.id };
  at(issued, '21:05');
  await signer.call(contractRoutes.consent, {
    params,
    body: { itemIds: contract.items.map(item => item.id) },
  });
  at(issued - 1, '14:10');
  await cast.admin.call(idCheckRoutes.review, {
    params,
    body: { decision: 'pass', inPerson: true, note: '사무실 상담 때 확인' },
  });
  at(issued - 1, '14:18');
  await signer.call(contractRoutes.sign, {
    params,
    body: {
      documentSha256: contract.documentSha256,
      signature: handwritingOf[signer.displayName],
    },
  });
  await readNewsOf(contract, [signer, cast.staff, cast.designer]);
}

export async function addContracts(story: Story) {
  const { cast, sites, at } = story;
  await addSigned(story, sites.running, cast.customer);

  at(3, '11:30');
  const questioned = await issue(story, sites.english, cast.english);
  await readNewsOf(questioned, [cast.english]);
  at(1, '19:40');
  await cast.english.call(contractRoutes.requestRewrite, {
    params: { id: questioned.id },
    body: {
      reason:
        'We agreed to keep the living room windows. Could you lower the window item to match?',
    },
  });

  at(1, '15:10');
  await issue(story, sites.toSign, cast.signer);
}
