import { portfolioRoutes } from '@meokjul/domain/portfolio';
import { photo } from '../../../../../test/support/photos';

export const itemBody = {
  title: '망원동 32평 아파트',
  spaceType: 'apartment',
  areaM2: 105.8,
  durationDays: 28,
  description: '주방 벽을 터서 거실과 이었습니다.',
  published: true,
};

export const portfolioPhoto = async staff =>
  (await staff.upload(photo, { kind: 'portfolio' })).id;

export const addItem = (staff, fields = {}) =>
  staff.call(portfolioRoutes.create, { body: { ...itemBody, ...fields } });
