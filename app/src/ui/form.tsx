import { ApiError } from '@lca/contract/errors';
import type { ReactNode } from 'react';
import {
  get,
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useIsOnline } from '../api/connectivity';
import { Button } from './button';
import { ChipGroup, type Option } from './chips';
import { Column } from './layout';
import { SwitchRow } from './list-row';
import { SelectField } from './select-field';
import { ErrorText } from './text';
import { Field, TextField, type FieldProps, type TextFieldProps } from './text-field';

// react-hook-form bindings. A form's schema comes from the contract, so the app and the server share its rules.

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type ChoiceBinding<Values extends FieldValues, Output> = Binding<Values, Output> &
  FieldProps & { options: readonly Option<unknown>[] };

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Holds typed dollars. Pair it with a schema from `amount-schemas.ts`. */
export function FormAmountField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & TextFieldProps,
): ReactNode {
  return <FormTextField inputMode="decimal" placeholder="$0" selectTextOnFocus {...props} />;
}

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: ChoiceBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <ChipGroup wrap label={props.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ChoiceBinding<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Binding<Values, Output> & FieldProps): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}

interface SubmitButtonProps<Values extends FieldValues, Output> extends Pick<
  Binding<Values, Output>,
  'control'
> {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  /** By default the button is disabled while offline. */
  worksOffline?: boolean;
}

/** The form's main action, below any error that belongs to no single field. */
export function SubmitButton<Values extends FieldValues, Output>({
  control,
  disabled,
  worksOffline,
  ...buttonProps
}: SubmitButtonProps<Values, Output>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control });
  const isAvailable = useIsOnline() || worksOffline;
  const fieldErrorNotice = Object.keys(errors).length > 0 ? 'Check the fields marked in red.' : undefined;
  return (
    <Column gap={8}>
      <ErrorText message={errors.root?.message ?? fieldErrorNotice} />
      <Button {...buttonProps} isBusy={isSubmitting} disabled={disabled || !isAvailable} />
    </Column>
  );
}

/** Validates, runs `submit`, and shows a server's refusal beside the fields that it names. Typed values stay. */
export function createSubmitHandler<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  submit: (values: Output) => unknown,
): () => void {
  const submitForm = form.handleSubmit(async (values) => {
    try {
      await submit(values);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const fieldErrors = Object.entries(error.body.fields ?? {}).filter(
        ([name]) => get(form.getValues(), name) !== undefined,
      );
      for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { message });
      if (fieldErrors.length === 0) form.setError('root', { message: error.message });
    }
  });
  return () => void submitForm();
}
