export interface Choice<T> {
  value: T;
  label: string;
  /** Greyed out, and cannot be chosen. */
  disabled?: boolean;
  /** Shows the Pro lock, and can still be chosen. */
  locked?: boolean;
}

/** What every control for choosing one of a few takes. */
export interface ChoiceProps<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => void;
}
