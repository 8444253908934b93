import type { ScreenTable } from '../../navigation/screenTable';

export interface ChatParams {
  Chats: undefined;
}

export const chatScreens: ScreenTable<ChatParams> = {
  Chats: {
    path: 'my/chats',
    title: 'Chats',
    footer: 'home',
    load: async () => (await import('./ChatsScreen')).ChatsScreen,
  },
};
