import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { UserFacingError } from '../../utils/UserFacingError';

/** Submits `form` successfully at most once. A refusal by the store appears beneath `refusalField`. */
export function useSubmitAction<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  refusalField: FieldPath<Input>,
  submitValues: (values: Output) => Promise<void>,
): { run(): Promise<void>; isPending: boolean } {
  // The second tap of a double tap can arrive after the write, while the sheet is closing.
  const hasSubmitted = useRef(false);
  return useAsyncAction(
    form.handleSubmit(async values => {
      if (hasSubmitted.current) {
        return;
      }
      try {
        await submitValues(values);
        hasSubmitted.current = true;
      } catch (error) {
        if (!(error instanceof UserFacingError)) {
          throw error;
        }
        form.setError(refusalField, { message: error.message });
      }
    }),
  );
}
