// These screens load as one piece. The bundler would put whatever two separate pieces share in the first download.
export { ChatScreen } from './chat/ChatScreen';
export { ChatsScreen } from './chat/ChatsScreen';
export { NewChatScreen } from './chat/NewChatScreen';
export { NotificationsScreen } from './chat/NotificationsScreen';
export { SharedCardScreen } from './chat/SharedCardScreen';
export { BlockedScreen } from './player/BlockedScreen';
export { FriendsScreen } from './player/FriendsScreen';
export { GolferScreen } from './player/GolferScreen';
export { JoinScreen } from './player/JoinScreen';
export { LeaderboardScreen } from './player/LeaderboardScreen';
export { RoundGroupScreen } from './player/RoundGroupScreen';
export { SharedLeaderboardScreen } from './player/SharedLeaderboardScreen';
