import { LIMITS } from '@parlark/rules/limits';
import { PLATFORMS, memberIdProblem } from '@parlark/rules/official/platforms';
import type { HandicapSystem, Marker } from '@parlark/rules/official/types';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { usePostingAnswer } from '../../hooks/handicap/usePostingAnswer';
import { useServer } from '../../hooks/useServer';
import { useSubmit } from '../../hooks/useSubmit';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

interface Props {
  roundId: string;
  system: HandicapSystem;
  onClose: () => void;
}

export function MarkerSheet({ roundId, system, onClose }: Props): ReactNode {
  const answer = usePostingAnswer(roundId);
  const earlier = useServer('GET /official/markers', {}).data?.markers ?? [];
  const form = useForm<Marker>({ defaultValues: { name: '', memberId: '' } });
  const submission = useSubmit(form, (marker) => answer({ marker }).then(onClose));
  return (
    <Sheet title="Who marked your card?" onClose={onClose}>
      {earlier.length > 0 && (
        <Row wrap>
          {earlier.map((marker) => (
            <ActionButton
              key={marker.memberId + marker.name}
              kind="tonal"
              label={marker.name}
              onPress={() => form.reset(marker)}
            />
          ))}
        </Row>
      )}
      <FormField
        control={form.control}
        name="name"
        label="Marker’s name"
        autoCapitalize="words"
        maxLength={LIMITS.nameLength.max}
        rules={{ validate: (name) => name.trim() !== '' || 'Enter their name.' }}
      />
      <FormField
        control={form.control}
        name="memberId"
        label={`Marker’s ${PLATFORMS[system].memberId.label}`}
        keyboardType="numbers-and-punctuation"
        rules={{ validate: (memberId) => memberIdProblem(system, memberId) ?? true }}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={`Post to ${PLATFORMS[system].name}`} of={submission} />
    </Sheet>
  );
}
