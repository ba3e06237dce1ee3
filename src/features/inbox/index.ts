export const InboxScreen = () => null;

export const useInboxCount = () => 0;
