import type { ScreenName, ScreenParams } from '../../navigation/screens';

export type NewsKind = 'invites' | 'messages' | 'results';

export type Destination = { [Name in ScreenName]: { screen: Name; params?: ScreenParams[Name] } }[ScreenName];

export interface News {
  /** A later notification with the same id takes the earlier one's place. */
  id: string;
  kind: NewsKind;
  title: string;
  body: string;
  opens: Destination;
}

export type PushPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

/** The device's own notification system. There is no vendor, so only the running app raises anything. */
export interface PushService {
  permission(): Promise<PushPermission>;
  /** Asks the golfer for permission. Browsers allow that only in answer to a tap. */
  register(): Promise<PushPermission>;
  /** Shows the news now, if permitted. */
  schedule(news: News): Promise<void>;
  /** Calls back when the golfer taps a notification. */
  receive(listener: (destination: Destination) => void): () => void;
}
