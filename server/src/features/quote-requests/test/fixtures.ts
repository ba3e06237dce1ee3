import { monthFrom, requestRoutes } from '@meokjul/domain/quoteRequests';

export const requestBody = {
  spaceType: 'apartment',
  areaM2: 84,
  region: '서울 은평구',
  budgetMin: 30_000_000,
  budgetMax: 40_000_000,
  startMonth: monthFrom(new Date(), 1),
};

export const projectBody = {
  name: '은평구 아파트',
  siteLabel: '서울 은평구',
  areaM2: 84,
  startDate: '2026-03-02',
  endDate: '2026-04-10',
};

export const sendRequest = (person, fields = {}) =>
  person.call(requestRoutes.send, { body: { ...requestBody, ...fields } });
