import { logRoutes } from '@meokjul/domain/workLogs';
import { photo } from '../../../../../test/support/photos';

export const logBody = {
  date: '2026-03-02',
  summary: '철거를 마쳤습니다.',
  workerCount: 3,
};

export const sitePhoto = async ({ staff, project }) =>
  (await staff.upload(photo, { kind: 'site_photo', projectId: project.id })).id;

export const postLog = ({ staff, params }, fields = {}) =>
  staff.call(logRoutes.post, { params, body: { ...logBody, ...fields } });
