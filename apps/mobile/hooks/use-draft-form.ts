import { useEffect } from 'react';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';

/** useForm, with each change passed to `saveValues` as it is typed. */
export function useDraftForm<Input extends FieldValues, Output>(
  options: UseFormProps<Input, unknown, Output>,
  saveValues: (values: NoInfer<Input>) => void,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm(options);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveValues({ ...values }),
      }),
    [subscribe, saveValues],
  );
  return form;
}
