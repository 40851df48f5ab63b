import type {ReactElement} from 'react';
import {
  Controller,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {TextField, type TextFieldProps} from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  /** Shown when the field is invalid. The schemas' own messages are in English, for the API. */
  rule: string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rule,
  ...props
}: Props<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({field, fieldState}) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.invalid ? rule : undefined}
          {...props}
        />
      )}
    />
  );
}
