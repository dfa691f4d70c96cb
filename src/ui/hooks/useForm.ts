import { useFormik, type FormikErrors, type FormikProps } from 'formik';
import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { newToken } from '@/data/books/books';
import type { Problem, Result } from '@/domain/problem';
import { describeProblem } from '@/i18n/wording';

import { attempt } from './useAction';
import type { Focusable, TextFieldProps } from '../controls/TextField';

type TextKey<Values> = { [K in keyof Values]: Values[K] extends string ? K : never }[keyof Values] & string;
type FieldBinding = Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'inputRef' | 'onSubmitEditing'>;

export interface Form<Values> extends Pick<FormikProps<Values>, 'values' | 'dirty' | 'isSubmitting'> {
  /** Props for a `TextField`. Enter moves through fields in the order they are asked for, then submits. */
  field(name: TextKey<Values>): FieldBinding;
  set(changes: Partial<Values>): void;
  errorOf(name: keyof Values): string | undefined;
  /** The refusal's problems that belong to none of the form's values. */
  problems: Problem[];
  /** Set once the form has been accepted. */
  saved: boolean;
  submit(): void;
}

interface FormOptions<Values, T> {
  initialValues: Values;
  /** Give `token` to `books.write`, and the write happens once however often the form is submitted. */
  submit(values: Values, token: string): Promise<Result<T>>;
  onDone(value: T, values: Values): void;
}

/** Formik over a command: the command's own checks are the validation, and their problems land at their fields. */
export function useForm<Values extends object, T>(options: FormOptions<Values, T>): Form<Values> {
  const [token] = useState(newToken);
  const [problems, setProblems] = useState<Problem[]>([]);
  const [saved, setSaved] = useState(false);
  const [inputs] = useState(() => new Map<string, Focusable | null>());
  const submitting = useRef(false);
  const order: string[] = [];

  const formik = useFormik<Values>({
    initialValues: options.initialValues,
    validateOnChange: false,
    validateOnBlur: false,
    onSubmit: async (values, { setErrors }) => {
      if (submitting.current) return;
      submitting.current = true;
      const result = await attempt(() => options.submit(values, token));
      submitting.current = false;
      if (result.ok) {
        setProblems([]);
        setSaved(true);
        options.onDone(result.value, values);
        return;
      }
      const atField = result.problems.filter(({ field }) => field !== undefined && field in values);
      const errors = Object.fromEntries(atField.map((problem) => [problem.field, describeProblem(problem)]));
      setErrors(errors as FormikErrors<Values>);
      setProblems(result.problems.filter((problem) => !atField.includes(problem)));
      inputs.get(order.find((name) => name in errors) ?? '')?.focus();
      if (atField.length > 0) AccessibilityInfo.announceForAccessibility(Object.values(errors).join(' '));
    },
  });

  const submit = (): void => void formik.submitForm();
  const errorOf = (name: keyof Values): string | undefined => formik.errors[name] as string | undefined;
  const set = (changes: Partial<Values>): void => {
    for (const [name, value] of Object.entries(changes)) {
      void formik.setFieldValue(name, value);
      formik.setFieldError(name, undefined);
    }
  };
  const field = (name: TextKey<Values>): FieldBinding => {
    if (!order.includes(name)) order.push(name);
    return {
      value: formik.values[name] as string,
      error: errorOf(name),
      onChangeText: (text) => set({ [name]: text } as Partial<Values>),
      inputRef: (input) => void inputs.set(name, input),
      onSubmitEditing: () => {
        const following = order.slice(order.indexOf(name) + 1).map((each) => inputs.get(each));
        const next = following.find(Boolean);
        if (next) next.focus();
        else submit();
      },
    };
  };

  const { values, dirty, isSubmitting } = formik;
  return { values, dirty, isSubmitting, field, set, errorOf, problems, saved, submit };
}
