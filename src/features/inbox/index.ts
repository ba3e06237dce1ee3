export { useInboxCount } from './hooks/useInboxCounts';
export { InboxScreen } from './screens/InboxScreen';
