import { useMemo, useRef, type ReactNode } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../../components/Button';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Column } from '../../../components/Stack';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormChanges } from '../../../hooks/useFormChanges';
import { createFormResolver } from '../../../i18n/formResolver';
import { createAnswersSchema, createInputs } from '../inputs';
import type { Answers, FormField, Inputs } from '../schemas';
import { FieldInput } from './FieldInput';

interface ResponseFormProps {
  title: string;
  fields: FormField[];
  /** Read once, when the form mounts. */
  initialValues?: Answers;
  submitLabel: string;
  onSubmit(answers: Answers): Promise<void>;
  onChange?(inputs: Inputs): void;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The screen on which a response is filled in, previewed or edited. */
export function ResponseForm({
  title,
  fields,
  initialValues,
  submitLabel,
  onSubmit,
  onChange,
  children,
}: ResponseFormProps): ReactNode {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const fieldViews = useRef(new Map<string, View | null>());
  const resolver = useMemo(
    () => createFormResolver(createAnswersSchema(fields)),
    [fields],
  );
  const form = useForm({
    resolver,
    defaultValues: createInputs(fields, initialValues),
  });
  useFormChanges(form, inputs => onChange?.(inputs));

  function scrollToFirstError(errors: FieldErrors<Inputs>): void {
    const invalidField = fields.find(({ id }) => errors[id]);
    if (invalidField && contentRef.current) {
      fieldViews.current
        .get(invalidField.id)
        ?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y }),
        );
    }
  }

  const submitAction = useAsyncAction(
    form.handleSubmit(onSubmit, scrollToFirstError),
  );

  return (
    <ScrollScreen
      title={title}
      scrollRef={scrollRef}
      footer={
        <Button
          isExpanded
          label={submitLabel}
          isBusy={submitAction.isPending}
          onPress={submitAction.run}
        />
      }
    >
      <View ref={contentRef} collapsable={false}>
        <Column gap={20}>
          {children}
          {fields.map(field => (
            <View
              key={field.id}
              collapsable={false}
              ref={view => void fieldViews.current.set(field.id, view)}
            >
              <FieldInput field={field} control={form.control} />
            </View>
          ))}
        </Column>
      </View>
    </ScrollScreen>
  );
}
