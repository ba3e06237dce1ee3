import { quoteRoutes } from '@meokjul/domain/extraQuotes';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useOnline, useService } from '../../../infrastructure';
import { typedLine } from './useQuoteForm';

const PAUSE_MS = 300;

const typedPricing = typedLine.omit({ label: true });

/** The server's totals for the form's lines that have a price, or nothing while they are not known. */
export function useTypedTotals() {
  const api = useService('api');
  const online = useOnline();
  const typed: unknown[] = useWatch({ name: 'lines' });
  const lines = typed.flatMap(line => typedPricing.safeParse(line).data ?? []);
  // As text, so that typing in a label asks nothing.
  const question = lines.length > 0 ? JSON.stringify({ lines }) : undefined;
  const {
    mutate: ask,
    data,
    variables,
  } = useMutation({
    mutationFn: (body: string) =>
      api(quoteRoutes.price, { body: JSON.parse(body) }),
  });
  useEffect(() => {
    const timer =
      question && online
        ? setTimeout(() => ask(question), PAUSE_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [question, online, ask]);
  return variables === question ? data : undefined;
}
