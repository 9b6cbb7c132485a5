export const useUnreadCount = () => 0; // PENDING
