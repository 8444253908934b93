import { LIMITS } from '@parlark/rules/limits';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CourseSearch } from '../../hooks/course/useCourseSearch';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { ErrorText } from '../common/ErrorText';
import { Field } from '../common/Field';
import { Fill, Row } from '../common/Row';

export function SearchControls({ search }: { search: CourseSearch }): ReactNode {
  const { text, setText, locating, isOffline, results } = search;
  return (
    <>
      <Row>
        <Fill>
          <Field
            label="Course or town"
            value={text}
            onChangeText={setText}
            inputMode="search"
            autoCorrect={false}
            maxLength={LIMITS.courseNameLength.max}
          />
        </Fill>
        <ActionButton
          kind={locating.isOn ? 'primary' : 'tonal'}
          icon={locating.isOn ? 'check' : 'crosshairs-gps'}
          label="Near me"
          busy={locating.isBusy}
          onPress={locating.toggle}
          style={styles.nearMe}
        />
      </Row>
      {locating.error && !locating.isBusy && (
        <ErrorText message={`${locating.error.message} You can still search by name or town.`} />
      )}
      {isOffline && results.data?.length !== 0 && (
        <AppText role="status" type="detail" tone="onSurfaceVariant">
          No connection, so only downloaded courses show.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nearMe: { flexShrink: 0 },
});
