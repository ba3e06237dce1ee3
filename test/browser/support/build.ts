import { build } from 'vite';
import { browserBuild } from '../../../dev/vite';

export default async function buildApp() {
  await build(browserBuild('production'));
}
