import type { ScreenTable } from '../../navigation/screenTable';

export interface ChatParams {
  Chats: undefined;
  NewChat: undefined;
  Chat: { threadId: string };
  SharedCard: { threadId: string; messageId: string };
  Notifications: undefined;
}

export const chatScreens: ScreenTable<ChatParams> = {
  Chats: {
    path: 'my/chats',
    title: 'Chats',
    footer: 'home',
    load: async () => (await import('../socialScreens')).ChatsScreen,
  },
  NewChat: {
    path: 'my/chats/new',
    title: 'New chat',
    footer: 'home',
    load: async () => (await import('../socialScreens')).NewChatScreen,
  },
  Chat: {
    path: 'chat/:threadId',
    title: 'Chat',
    footer: 'none',
    load: async () => (await import('../socialScreens')).ChatScreen,
  },
  SharedCard: {
    path: 'chat/:threadId/card/:messageId',
    title: 'Scorecard',
    footer: 'home',
    load: async () => (await import('../socialScreens')).SharedCardScreen,
  },
  Notifications: {
    path: 'my/notifications',
    title: 'Notifications',
    footer: 'me',
    load: async () => (await import('../socialScreens')).NotificationsScreen,
  },
};
