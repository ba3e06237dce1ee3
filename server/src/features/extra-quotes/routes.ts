import { priceLines, quoteRoutes } from '@meokjul/domain/extraQuotes';
import type { Router } from '../../infrastructure/http/router';
import { decideQuote, withdrawQuote } from './closeQuote';
import { issueQuote } from './issueQuote';
import { listQuotes, readAgreedTotal, readQuote } from './readQuotes';

export function routes(router: Router) {
  router.serve(quoteRoutes.list, (context, { actor, params, query }) =>
    listQuotes(context, actor, params.id, query),
  );
  router.serve(quoteRoutes.read, (context, { actor, params }) =>
    readQuote(context, actor, params.id),
  );
  router.serve(quoteRoutes.agreedTotal, (context, { actor, params, query }) =>
    readAgreedTotal(context, actor, params.id, query.withQuoteId),
  );
  router.serve(quoteRoutes.price, async (_, { body }) => {
    const { subtotal, tax, total } = priceLines(body.lines);
    return { subtotal, tax, total };
  });
  router.write(quoteRoutes.issue, issueQuote);
  router.serve(quoteRoutes.decide, decideQuote);
  router.write(quoteRoutes.withdraw, withdrawQuote);
}
