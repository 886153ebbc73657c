import type { ReactElement, ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '@/components/common/Field';
import { checkInput, type InputRule } from '@/domain/input';
import { useFormat } from '@/hooks/useFormat';

import { FormRow } from './FormRow';

interface TextRowProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rule: InputRule;
  children?: ReactNode;
}

export function TextRow<Values extends FieldValues>(props: TextRowProps<Values>): ReactElement {
  const { control, name, rule, children, ...input } = props;
  const format = useFormat();
  const validate = (typed: string): string | true => {
    const problem = checkInput(typed, rule);
    return problem ? format.problem(problem) : true;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  const numeric = 'code' in rule;
  return (
    <FormRow label={input.label} error={fieldState.error?.message}>
      <Field
        ref={ref}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        inputMode={numeric ? 'numeric' : 'text'}
        selectTextOnFocus={numeric}
        {...input}
      />
      {children}
    </FormRow>
  );
}
