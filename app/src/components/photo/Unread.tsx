import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ApiError, OfflineError, isFinalRefusal } from '../../services/api/errors';
import type { CardPhoto } from '../../services/photo/cardPhoto';
import { RADIUS, useColors } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { messageOf } from '../common/feedback';
import { Spinner } from '../common/Loaded';
import { StateMessage, type StateMessageProps } from '../common/StateMessage';
import { useMainAction, type MainAction } from '../footer/mainAction';
import { PhotoPage } from './PhotoPage';

interface Props {
  photo: CardPhoto;
  /** Null while the photo is being read. */
  error: Error | null;
  onRetry: () => void;
  onRetake: () => void;
  onMark: () => void;
  onEnterByHand: () => void;
}

function whatNext({ error, onRetry, onRetake, onMark }: Props): [MainAction, StateMessageProps?] {
  if (!error) return [{ label: 'Cancel', icon: 'close', onPress: onRetake }];
  const retry: MainAction = { label: 'Try again', icon: 'refresh', onPress: onRetry };
  if (error instanceof OfflineError) {
    const detail = 'Reading a card needs a signal. Scores that you enter by hand are saved without one.';
    return [retry, { icon: 'cloud-off-outline', title: 'You’re offline', detail }];
  }
  if (error instanceof ApiError && ['no_card', 'no_scores'].includes(error.code)) {
    const detail = 'Mark where the scores are, or retake it closer and in better light.';
    return [
      { label: 'Mark scores', icon: 'fit-to-screen-outline', onPress: onMark },
      { icon: 'magnify', title: error.message, detail },
    ];
  }
  return [
    isFinalRefusal(error) ? { label: 'Retake', icon: 'camera', onPress: onRetake } : retry,
    { icon: 'alert-circle-outline', title: 'The card was not read', detail: messageOf(error) },
  ];
}

/** A photo that is being read, or could not be. */
export function Unread(props: Props): ReactNode {
  const [action, message] = whatNext(props);
  useMainAction(action);
  return (
    <PhotoPage onRetake={message && props.onRetake}>
      <Image
        source={{ uri: props.photo.uri }}
        aria-label="Your photo"
        resizeMode="contain"
        style={[styles.photo, { backgroundColor: useColors().tile }]}
      />
      {message ? (
        <>
          <StateMessage {...message} />
          <ActionButton kind="outlined" icon="pencil" label="Enter scores by hand" onPress={props.onEnterByHand} />
        </>
      ) : (
        <>
          <Spinner />
          <AppText type="title" align="center" role="status">
            Reading your card…
          </AppText>
        </>
      )}
    </PhotoPage>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', height: 220, borderRadius: RADIUS.hero },
});
