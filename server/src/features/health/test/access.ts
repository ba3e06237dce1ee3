import { healthRoute } from '@meokjul/domain/health';
import { anybody, type AccessRow } from '../../../../../test/support/access';

export const rows: AccessRow[] = [[healthRoute, anybody]];
