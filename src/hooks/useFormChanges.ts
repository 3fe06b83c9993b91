import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Calls `onChange` with the form's values after each edit by the user, without rendering the caller. */
export function useFormChanges<Values extends FieldValues>(
  { getValues, watch }: Pick<UseFormReturn<Values>, 'getValues' | 'watch'>,
  onChange: (values: Values) => void,
): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = watch((_values, { type }) => {
      if (type === 'change') {
        handleChange(getValues());
      }
    });
    return subscription.unsubscribe;
  }, [getValues, watch]);
}
