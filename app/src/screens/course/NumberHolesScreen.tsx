import { numberable, type ChangeOf } from '@parlark/rules/course/changes';
import { isOpenToNumbering } from '@parlark/rules/course/checks';
import { measuredMetres } from '@parlark/rules/course/detail';
import type { CourseDetail, UnnumberedHole } from '@parlark/rules/course/types';
import { inUnits } from '@parlark/rules/distance/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { notify } from '../../components/common/feedback';
import { IconAction } from '../../components/common/IconAction';
import { Page } from '../../components/common/Page';
import { PageHeader } from '../../components/common/PageHeader';
import { Fill, Row } from '../../components/common/Row';
import { StateMessage } from '../../components/common/StateMessage';
import { DataCredit } from '../../components/course/DataCredit';
import { NumberingMap, type Marker } from '../../components/course/NumberingMap';
import { WithCourse } from '../../components/course/WithCourse';
import { useMainAction } from '../../components/footer/mainAction';
import { useCorrectCourse } from '../../hooks/course/useCourse';
import { useAction } from '../../hooks/useAction';
import { useConfirmLeaving } from '../../hooks/useConfirmLeaving';
import { useMe } from '../../hooks/useMe';
import { go } from '../../navigation/go';
import { SPACE } from '../../theme/theme';

const TITLE = 'Number the holes';
const CLOSE_UP = 2.2;

function Numbering({ detail }: { detail: CourseDetail }): ReactNode {
  const [correct, { units }] = [useCorrectCourse(detail), useMe()];
  const [saved] = useState<ChangeOf<'numbers'>['holes']>(() =>
    detail.holes.flatMap(({ number, numberedFrom }) => (numberedFrom ? { number, key: numberedFrom.key } : [])),
  );
  const [given, setGiven] = useState(saved);
  const [skippedTo, setSkippedTo] = useState(1);
  const [isCloseUp, setIsCloseUp] = useState(false);

  const pool = numberable(detail);
  const free = detail.holes.filter(
    (hole) => isOpenToNumbering(hole) && !given.some(({ number }) => number === hole.number),
  );
  const next =
    given.length < pool.length ? (free.find(({ number }) => number >= skippedTo) ?? free[0])?.number : undefined;

  const markSaved = useConfirmLeaving(given !== saved, 'The numbers you gave will be lost.');
  const save = useAction(async () => {
    if (given !== saved) {
      await correct({ kind: 'numbers', holes: given });
      notify('Hole numbers saved.');
    }
    markSaved();
    go.back();
  });
  useMainAction(
    pool.length === 0 ? null : { label: 'Save', icon: 'check', onPress: () => void (save.isPending || save.mutate()) },
  );

  function markerOf({ key, label: mapName, shapes }: UnnumberedHole): Marker {
    const number = given.find((one) => one.key === key)?.number;
    const metres = measuredMetres(shapes.line);
    const facts = [
      number ? `Hole ${number}` : 'Unnumbered hole',
      mapName,
      metres && `${inUnits(metres, units)} ${units}`,
    ];
    function onPress(): void {
      if (number) setGiven(given.filter((one) => one.key !== key));
      else if (next) setGiven([...given, { number: next, key }]);
      setSkippedTo(number ?? next ?? 1);
    }
    return {
      key,
      shapes,
      number,
      label: facts.filter(Boolean).join(', '),
      hint: mapName?.match(/\b\d\d?\b/)?.[0],
      onPress,
    };
  }
  const settledMarkers = detail.holes
    .filter((hole) => !isOpenToNumbering(hole))
    .map((hole): Marker => ({
      key: `${hole.number}`,
      shapes: hole,
      number: hole.number,
      label: `Hole ${hole.number}`,
    }));

  const zoom = (
    <IconAction
      icon={isCloseUp ? 'fit-to-screen-outline' : 'magnify-plus-outline'}
      label={isCloseUp ? 'Show the whole course' : 'Zoom in'}
      onPress={() => setIsCloseUp(!isCloseUp)}
    />
  );
  const header = (
    <>
      <PageHeader title={TITLE} actions={zoom} />
      <Row style={styles.prompt}>
        <Fill role="status">
          <AppText type="figure" tone="primary">
            {next ? `Tap hole ${next}` : 'All numbered'}
          </AppText>
          <AppText type="detail" tone="onSurfaceVariant">
            Tap a gold number to take it back.
          </AppText>
        </Fill>
        {next && free.length > 1 ? (
          <ActionButton kind="tonal" label="Skip" onPress={() => setSkippedTo(next + 1)} />
        ) : null}
      </Row>
    </>
  );

  return pool.length === 0 ? (
    <Page header={<PageHeader title={TITLE} />}>
      <StateMessage icon="numeric" title="Nothing to number" detail="Every hole on this course’s map has its number." />
    </Page>
  ) : (
    <Page header={header}>
      <NumberingMap
        detail={detail}
        markers={[...settledMarkers, ...pool.map(markerOf)]}
        zoom={isCloseUp ? CLOSE_UP : 1}
      />
      <DataCredit />
    </Page>
  );
}

export function NumberHolesScreen({ courseId }: { courseId: string }): ReactNode {
  return (
    <WithCourse courseId={courseId} title={TITLE}>
      {(detail) => <Numbering detail={detail} />}
    </WithCourse>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
});
