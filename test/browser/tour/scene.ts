import type { Cast } from '../../../dev/sample/cast';
import type { Person } from '../../../dev/server/people';
import type { TestServer } from '../../support/server';
import type { Visitor } from './visitor';

export interface Scene {
  server: TestServer;
  cast: Cast;
  /** Opens the app on a phone of its own. */
  arrive(person?: Person, query?: string): Promise<Visitor>;
}

export const LONG_SITE = /한남더힐/;

/** A site with nothing in it yet, whose names are long. */
export async function longNamedSite(server: TestServer) {
  const customer = await server.person('customer', {
    displayName: 'Alexandria Featherstonehaugh-남궁',
  });
  const site = await server.site({
    name: '한남더힐 펜트하우스 복층 전체 리모델링 및 테라스 정원 조성 공사 (2차)',
    siteLabel:
      '서울특별시 용산구 독서당로 111 한남더힐 아파트 제125동 지하 1층~지상 12층 1201호',
    areaM2: 1234.56,
    customerIds: [customer.id],
  });
  return { ...site, customer };
}

export const largeItems = [
  {
    label: '이탈리아산 천연 대리석 바닥과 벽체 시공 (자재·운반·양중 포함)',
    amount: 987_654_000,
  },
  { label: '창호', amount: 246_913_000 },
];
