import { accountRoutes } from '@meokjul/domain/accounts';
import { firmRoutes } from '@meokjul/domain/firm';
import type { RunningServer } from '../../server/src/server';
import { addPerson, type Person } from '../server/people';

/** Everybody here is invented. Each signs in as `<key>@meokjul.example`. */
const people = {
  customer: {
    displayName: '김서연',
    phone: '+821055501234',
    about: 'customer, mid-project',
  },
  signer: {
    displayName: '이도윤',
    phone: '+821055502345',
    about: 'customer, before the contract',
  },
  english: {
    displayName: 'Emma Clarke',
    language: 'en',
    about: 'customer, project in English',
  },
  past: { displayName: '한지우', about: 'customer, project completed' },
  prospect: { displayName: '정하린', about: 'no project yet' },
  invited: { displayName: '오세린', about: 'invited, for staff to confirm' },
  staff: {
    displayName: '박준호',
    role: 'staff',
    title: '현장 소장',
    phone: '+821055509001',
    about: 'staff, site manager',
  },
  designer: {
    displayName: '최유진',
    role: 'staff',
    title: '디자인 실장',
    about: 'staff, designer',
  },
  admin: {
    displayName: '강민석',
    role: 'admin',
    title: '대표',
    about: 'admin, owner',
  },
};

export type Cast = Record<keyof typeof people, Person>;

const emailOf = (key: string) => `${key}@meokjul.example`;

export const logins = Object.entries(people).map(
  ([key, { displayName, about }]) => [emailOf(key), `${displayName}: ${about}`],
);

export const sampleFirm = {
  name: '온결 인테리어',
  representative: '강민석',
  businessNumber: '123-45-67891',
  licenceNumber: '마포-24-01-007',
  address: '서울특별시 마포구 먹줄로 12, 3층',
  phone: '02-555-0100',
  email: 'hello@meokjul.example',
};

export async function addCast(server: RunningServer) {
  const cast = {} as Cast;
  for (const [key, { about: _about, title, ...account }] of Object.entries(
    people,
  )) {
    cast[key] = await addPerson(server, { ...account, email: emailOf(key) });
    await cast[key].call(accountRoutes.editMe, { body: { title } });
  }
  await cast.admin.call(firmRoutes.save, { body: sampleFirm });
  return cast;
}
