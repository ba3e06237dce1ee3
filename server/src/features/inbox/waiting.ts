import type { InboxKind } from '@meokjul/domain/inbox';
import { waitingStatuses } from '@meokjul/domain/quoteRequests';
import { and, eq, inArray, isNotNull, sql, type SQLWrapper } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Context } from '../../infrastructure/context';
import { users } from '../accounts/tables';
import { contracts, rewriteRequests } from '../contracts/tables';
import { holdsInvitedAddress, isOpenAt } from '../invitations';
import { invitations } from '../invitations/tables';
import { quoteRequests } from '../quote-requests/tables';

type Source = Record<'id' | 'personId' | 'since', SQLWrapper> &
  Partial<Record<'targetId' | 'projectId' | 'detail', SQLWrapper>>;

const none = sql`null`;

const matter = (
  kind: InboxKind,
  {
    id,
    personId,
    since,
    targetId = id,
    projectId = none,
    detail = none,
  }: Source,
) => ({
  kind: sql<InboxKind>`${kind}::text`.as('kind'),
  id: sql<string>`${id}`.as('matter_id'),
  targetId: sql<string>`${targetId}`.as('target_id'),
  projectId: sql<string | null>`${projectId}::uuid`.as('project_id'),
  personId: sql<string>`${personId}`.as('person_id'),
  detail: sql<string | null>`${detail}::text`.as('detail'),
  since: sql`${since}`.mapWith(quoteRequests.createdAt).as('since'),
});

/** All that waits on the firm, read from the records themselves so that it cannot fall out of step with them. */
export const waitingMatters = ({ db, clock }: Context) =>
  unionAll(
    db
      .select(
        matter('request', {
          id: quoteRequests.id,
          personId: quoteRequests.requesterId,
          since: quoteRequests.createdAt,
        }),
      )
      .from(quoteRequests)
      .where(inArray(quoteRequests.status, waitingStatuses)),
    db
      .select(
        matter('invitation', {
          id: invitations.id,
          projectId: invitations.projectId,
          personId: users.id,
          detail: invitations.address,
          since: sql`greatest(${invitations.createdAt}, ${users.createdAt})`,
        }),
      )
      .from(invitations)
      .innerJoin(users, holdsInvitedAddress)
      .where(isOpenAt(clock.now())),
    db
      .select(
        matter('rewrite', {
          id: rewriteRequests.id,
          targetId: contracts.id,
          projectId: contracts.projectId,
          personId: rewriteRequests.requesterId,
          detail: rewriteRequests.reason,
          since: rewriteRequests.createdAt,
        }),
      )
      .from(rewriteRequests)
      .innerJoin(contracts, eq(contracts.id, rewriteRequests.contractId))
      .where(eq(rewriteRequests.status, 'open')),
    db
      .select(
        matter('id_review', {
          id: contracts.id,
          projectId: contracts.projectId,
          personId: contracts.signerId,
          since: contracts.reviewSince,
        }),
      )
      .from(contracts)
      .where(
        and(
          isNotNull(contracts.reviewSince),
          eq(contracts.status, 'consented'),
        ),
      ),
  ).as('waiting');
