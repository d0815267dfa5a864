import { useFormik, type FormikValues } from 'formik';
import { useRef, useState } from 'react';

import { useLeaveGuard } from './useLeaveGuard';

interface Options<Values> {
  initial: Values;
  /** Messages by field, in the order of the fields on the screen. */
  validate: (values: Values) => Partial<Record<keyof Values, string>>;
  /** Returns a refusal if nothing could be saved. */
  save: (values: Values) => string | undefined | void;
  onSaved: () => void;
  /** Whether leaving should ask first. By default, after any change. */
  worthKeeping?: (values: Values) => boolean;
}

type TextFields<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] & string;

/** A form that saves once, shows its errors from the first try on, and does not lose typing unasked. */
export function useForm<Values extends FormikValues>({
  initial,
  validate,
  save,
  onSaved,
  worthKeeping,
}: Options<Values>) {
  const saved = useRef(false);
  const inputs = useRef(new Map<string, { focus(): void } | null>());
  const [refusal, setRefusal] = useState<string>();

  const { values, dirty, submitCount, setFieldValue, submitForm } = useFormik<Values>({
    initialValues: initial,
    validate: validate,
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(valid) {
      if (saved.current) return false;
      const refused = save(valid) || undefined;
      setRefusal(refused);
      saved.current = !refused;
      return saved.current;
    },
  });
  const guard = useLeaveGuard(worthKeeping ? worthKeeping(values) : dirty);
  const errors = submitCount > 0 ? validate(values) : ({} as ReturnType<typeof validate>);
  const set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void = setFieldValue;

  return {
    values,
    errors,
    refusal,
    guard,
    set,
    /** The props of a text field. */
    field: (name: TextFields<Values>) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
      ref: (input: { focus(): void } | null) => void inputs.current.set(name, input),
    }),
    async submit() {
      inputs.current.get(Object.keys(validate(values))[0] ?? '')?.focus();
      if (!(await submitForm())) return;
      guard.release();
      onSaved();
    },
  };
}
