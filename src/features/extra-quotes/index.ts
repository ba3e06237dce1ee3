import type { Screens } from '../../routes';
import { ApprovalScreen } from './screens/ApprovalScreen';
import { QuoteFormScreen } from './screens/QuoteFormScreen';
import { QuoteScreen } from './screens/QuoteScreen';

export { ListedQuote } from './components/ListedQuote';
export { useQuoteList } from './hooks/queries';

export const extraQuoteScreens: Screens = {
  ExtraQuote: () => QuoteScreen,
  ExtraQuoteForm: () => QuoteFormScreen,
  QuoteApproval: () => ApprovalScreen,
};
