export { UnreadButton } from './components/UnreadButton';
export { useChatDelivery } from './hooks/useChatDelivery';
export { useUnreadMessages } from './hooks/useUnreadMessages';
export { ChatTab } from './screens/ChatTab';
