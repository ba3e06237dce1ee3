import type { Screens } from '../../routes';
import { RequestAnswerScreen } from './screens/RequestAnswerScreen';
import { RequestFormScreen } from './screens/RequestFormScreen';
import { RequestScreen } from './screens/RequestScreen';
import { RequestSentScreen } from './screens/RequestSentScreen';
import { RequestsScreen } from './screens/RequestsScreen';

export { RequestCard } from './components/RequestCard';
export { useRequest } from './hooks/useRequest';

export const requestScreens: Screens = {
  RequestForm: () => RequestFormScreen,
  RequestSent: () => RequestSentScreen,
  MyRequests: () => RequestsScreen,
  Request: () => RequestScreen,
  RequestAnswer: () => RequestAnswerScreen,
};
