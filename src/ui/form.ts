import { createContext, useCallback, useContext, useEffect, useState } from 'react';

export interface FieldError {
  label: string;
  message: string;
}

/** Fields inside it report their errors to the `useForm` whose `report` it is given. */
export const Form = createContext<((error: FieldError) => () => void) | null>(null);

/** Knows whether any field is invalid, wherever it is in the form, so that the form's action can wait for it. */
export function useForm() {
  const [errors, setErrors] = useState<FieldError[]>([]);
  const report = useCallback((error: FieldError) => {
    setErrors((all) => [...all, error]);
    return () => setErrors((all) => all.filter((other) => other !== error));
  }, []);
  return { report, error: errors[0] };
}

/** Blocks the surrounding form for as long as there is a message. */
export function useFieldError(label: string, message: string | undefined): void {
  const report = useContext(Form);
  useEffect(() => (message ? report?.({ label, message }) : undefined), [report, label, message]);
}
