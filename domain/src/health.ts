import { done, route } from './route';

export const healthRoute = route({
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: '200 while the database answers',
  reply: done,
});
