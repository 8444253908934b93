import type { ScreenTable } from '../../navigation/screenTable';

export interface ChatParams {
  Chats: undefined;
  NewChat: undefined;
  Chat: { threadId: string };
  SharedCard: { threadId: string; messageId: string };
  Notifications: undefined;
}

export const chatScreens: ScreenTable<ChatParams> = {
  Chats: { path: 'my/chats', title: 'Chats', footer: 'home' },
  NewChat: { path: 'my/chats/new', title: 'New chat', footer: 'home' },
  Chat: { path: 'chat/:threadId', title: 'Chat', footer: 'none' },
  SharedCard: { path: 'chat/:threadId/card/:messageId', title: 'Scorecard', footer: 'home' },
  Notifications: { path: 'my/notifications', title: 'Notifications', footer: 'me' },
};
