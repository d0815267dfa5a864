import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { HostInstance } from 'react-native';

import type { FormErrors } from '@/logic/forms';
import { useLeaveGuard } from './useLeaveGuard';

export interface Scroller {
  scrollIntoView(view: HostInstance): void;
}

interface Options<Values> {
  initialValues: Values;
  /** Messages by field, in the order of the fields on the screen. */
  validate: (values: Values) => FormErrors<Values>;
  /** Calls `finish` once it has tried to save, with the refusal if there was one. True from it means: move on. */
  onSubmit: (values: Values, finish: (refusal?: string) => boolean) => void;
  /** Whether leaving should ask first. By default, after any change. */
  worthKeeping?: (values: Values) => boolean;
}

type TextFields<Values> = { [Name in keyof Values]: Values[Name] extends string ? Name : never }[keyof Values] & string;

/** A form that saves once, shows its errors from the first try on, and does not lose typing unasked. */
export function useForm<Values extends FormikValues>({
  initialValues,
  validate,
  onSubmit,
  worthKeeping,
}: Options<Values>) {
  const saved = useRef(false);
  const page = useRef<Scroller>(null);
  const views = useRef(new Map<string, HostInstance | null>());
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string>();

  const { values, errors, dirty, setFieldValue, validateForm } = useFormik<Values>({
    initialValues,
    validate: validate as (values: Values) => FormikErrors<Values>,
    validateOnChange: tried,
    validateOnBlur: false,
    // `submit` needs the errors too, to bring the first into view, so it takes over from here.
    onSubmit() {},
  });
  const guard = useLeaveGuard(dirty && (worthKeeping?.(values) ?? true));
  const set: <Name extends keyof Values & string>(name: Name, value: Values[Name]) => void = setFieldValue;

  function finish(refused?: string) {
    setRefusal(refused);
    saved.current = !refused;
    if (!refused) guard.release();
    return !refused;
  }

  /** The props that any field takes. */
  const control = (name: keyof Values & string) => ({
    error: (errors as FormErrors<Values>)[name],
    ref: (view: HostInstance | null) => void views.current.set(name, view),
  });

  return {
    values,
    errors: errors as FormErrors<Values>,
    refusal,
    guard,
    set,
    finish,
    control,
    pageRef: (scroller: Scroller | null) => void (page.current = scroller),
    textField: (name: TextFields<Values>) => ({
      ...control(name),
      value: values[name] as string,
      onChangeText: (text: string) => set(name, text as Values[typeof name]),
    }),
    async submit() {
      const [firstWrong] = Object.keys(await validateForm());
      if (saved.current) return;
      if (firstWrong === undefined) return onSubmit(values, finish);
      setTried(true);
      const view = views.current.get(firstWrong);
      if (view) page.current?.scrollIntoView(view);
      if (typeof values[firstWrong] === 'string') view?.focus();
    },
  };
}
