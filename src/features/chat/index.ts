export { UnreadButton } from './components/UnreadButton';
export { useChatDelivery } from './hooks/useChatDelivery';
export { useRecentMessages } from './hooks/useRoom';
export { useUnreadMessages } from './hooks/useUnreadMessages';
export { ChatTab } from './screens/ChatTab';
