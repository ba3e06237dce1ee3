import type { PendingAction } from '@meokjul/domain/projects';
import { sql } from 'drizzle-orm';

/** What awaits the viewer in the row's project: the contract if they are its signer, then quotes, oldest first. */
export const pendingActions = sql<PendingAction[]>`(
  select coalesce(
    json_agg(
      json_build_object('kind', kind, 'targetId', waiting.id, 'number', number, 'total', total)
      order by kind = 'approve', number),
    '[]')
  from (
    select case contract.status when 'sent' then 'consent' else 'sign' end as kind, contract.id, version as number, total
    from contracts contract
    where contract.project_id = projects.id and signer_id = ${sql.placeholder('viewerId')}
      and contract.status in ('sent', 'consented', 'id_verified')
      and (contract.status, review_cause) is distinct from ('consented', 'attempts_used')
    union all
    select 'approve', quote.id, number, total
    from extra_quotes quote where quote.project_id = projects.id and quote.status = 'sent'
  ) waiting
  where not ${sql.placeholder('viewerIsStaff')}::boolean)`;
