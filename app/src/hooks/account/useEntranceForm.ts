import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand/vanilla';
import { useSession } from '../../contexts/appContexts';

interface EntranceValues {
  email: string;
  password: string;
  code: string;
}

/** Carried between the ways in here, since a link's params would put it in the browser's history. */
const typedEmail = createStore<string>(() => '');

export function useEntranceForm(): UseFormReturn<EntranceValues> {
  const form = useForm({ defaultValues: { email: typedEmail.getState(), password: '', code: '' } });
  const { setValue, subscribe } = form;
  useFocusEffect(
    useCallback(() => {
      setValue('email', typedEmail.getState());
      return subscribe({
        name: 'email',
        formState: { values: true },
        callback: ({ values }) => typedEmail.setState(values.email),
      });
    }, [setValue, subscribe]),
  );
  // Forgotten at sign-in, so that whoever uses the device next does not find it.
  const session = useSession();
  useEffect(() => session.state.subscribe(() => typedEmail.setState('')), [session]);
  return form;
}
