export { useWaitingCount } from './data/friends';
export { useBefriending } from './data/useBefriending';
export { DirectChatScreen } from './ui/chat/DirectChatScreen';
export { FriendsProvider } from './ui/FriendsProvider';
export { FriendsScreen } from './ui/list/FriendsScreen';
export { NotificationsRow } from './ui/notifications/NotificationsRow';
