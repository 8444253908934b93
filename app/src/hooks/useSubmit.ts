import { useFormState, type FieldErrors, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { messageOf } from '../components/common/feedback';
import { ApiError } from '../services/api/errors';

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  /** A failure that belongs to no one field. */
  problem: string | undefined;
}

/** Sends a form once its fields are valid, and puts each of the server's objections beside its field. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
  onInvalid?: (errors: FieldErrors<Values>) => void,
): Submission {
  const { isSubmitting, errors } = useFormState({ control: form.control });

  function showFailure(error: unknown): void {
    const fields = error instanceof ApiError ? error.fields : {};
    const own = Object.entries(fields).filter(([name]) => name in form.getValues());
    for (const [name, message] of own) form.setError(name as Path<Values>, { message });
    if (own.length === 0) form.setError('root', { message: messageOf(error) });
  }

  function submit(): void {
    if (!isSubmitting) void form.handleSubmit((values) => send(values).catch(showFailure), onInvalid)();
  }

  return { submit, isBusy: isSubmitting, problem: errors.root?.message };
}
