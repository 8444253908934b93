import { formatRating } from '@parlark/rules/format';
import { suits } from '@parlark/rules/official/match';
import { PLATFORMS } from '@parlark/rules/official/platforms';
import { postableRows } from '@parlark/rules/official/postable';
import type { HandicapSystem, OfficialCourse, OfficialTee } from '@parlark/rules/official/types';
import type { PlayedRound } from '@parlark/rules/round/played';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostingAnswer } from '../../hooks/handicap/usePostingAnswer';
import { useAction } from '../../hooks/useAction';
import { useDebounced } from '../../hooks/useDebounced';
import { useMe } from '../../hooks/useMe';
import { useServer } from '../../hooks/useServer';
import { SPACE } from '../../theme/theme';
import { ActionButton } from '../common/ActionButton';
import { Field } from '../common/Field';
import { Loaded } from '../common/Loaded';
import { MenuRow } from '../common/MenuRow';
import { OptionList, type ListOption } from '../common/OptionList';
import { Sheet } from '../common/Sheet';
import { StateMessage } from '../common/StateMessage';

interface Props {
  round: PlayedRound;
  system: HandicapSystem;
  onClose: () => void;
}

function optionFor({ id, name, layout, nine, ...rated }: OfficialTee): ListOption {
  const holes = layout ?? (nine === null ? '18 holes' : `${nine === 0 ? 'Front' : 'Back'} nine`);
  return { id, title: name, detail: `${holes} · ${formatRating(rated)}` };
}

function Courses({ round, onPick }: { round: PlayedRound; onPick: (course: OfficialCourse) => void }): ReactNode {
  const [typed, setTyped] = useState(round.courseName);
  const q = useDebounced(typed.trim() || round.courseName);
  const found = useServer('GET /official/courses', { query: { q } }, { holdPrevious: true });
  return (
    <>
      <View style={styles.padded}>
        <Field label="Course name" value={typed} onChangeText={setTyped} />
      </View>
      <Loaded from={found}>
        {({ courses }) =>
          courses.length === 0 ? (
            <StateMessage icon="magnify" title="No course by that name" detail="Try one word of it." />
          ) : (
            courses.map((course) => (
              <MenuRow
                key={course.id}
                title={course.name}
                detail={course.place ?? undefined}
                onPress={() => onPick(course)}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}

function Tees({ round, system, onClose, courseId }: Props & { courseId: string }): ReactNode {
  const { gender } = useMe();
  const [teeId, setTeeId] = useState('');
  const answer = usePostingAnswer(round.id);
  const post = useAction(() => answer({ tee: { courseId, teeId } }).then(onClose));
  const played = { gender: gender ?? 'male', nine: postableRows(round)?.length === 9 ? 0 : null };
  const { data, ...loading } = useServer('GET /official/tees', { query: { courseId, date: round.date } });
  return (
    <Loaded from={{ ...loading, data: data?.tees.filter((tee) => suits(tee, played)) }}>
      {(tees) =>
        tees.length === 0 ? (
          <StateMessage icon="golf-tee" title="No tee here is rated for this round" detail="Try another course." />
        ) : (
          <>
            <OptionList label="Tee" options={tees.map(optionFor)} chosenId={teeId} onChoose={setTeeId} />
            <View style={styles.padded}>
              <ActionButton
                label={`Post to ${PLATFORMS[system].name}`}
                disabled={!teeId}
                busy={post.isPending}
                onPress={post.mutate}
              />
            </View>
          </>
        )
      }
    </Loaded>
  );
}

/** Has the golfer pick their course and tee from the platform's own lists. */
export function OfficialTeeSheet(props: Props): ReactNode {
  const [course, setCourse] = useState<OfficialCourse | null>(null);
  const title = `Which ${course ? 'tee' : 'course'} in ${PLATFORMS[props.system].name}?`;
  return (
    <Sheet flush title={title} onClose={props.onClose}>
      {course ? (
        <>
          <MenuRow icon="map-marker" title={course.name} detail="Change course" onPress={() => setCourse(null)} />
          <Tees {...props} courseId={course.id} />
        </>
      ) : (
        <Courses round={props.round} onPick={setCourse} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
