export const ChatTab = () => null;

export function useChatDelivery() {}
