import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';
import { useApp } from '../../shell/app-context';
import { useDialect } from './use-dialect';

const AT_END = { start: Infinity, end: Infinity };

/** Whether the value is being typed, and whether that is on a keyboard that covers part of the screen. */
function useEditing() {
  const [editing, setEditing] = useState(false);
  const [keyboardShown, setKeyboardShown] = useState(false);
  useEffect(() => {
    const listeners = [
      // Only iOS tells beforehand.
      Keyboard.addListener('keyboardWillShow', () => setKeyboardShown(true)),
      Keyboard.addListener('keyboardDidShow', () => setKeyboardShown(true)),
      Keyboard.addListener('keyboardDidHide', () => {
        setKeyboardShown(false);
        setEditing(false);
      }),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return { editing, setEditing, covered: editing && keyboardShown };
}

/** The value's input, and what the extra keys need to type into it. A keystroke does not render its user again. */
export function useValueField() {
  const { units } = useApp();
  const dialect = useDialect();
  const { editing, setEditing, covered } = useEditing();
  const input = useRef<TextInput>(null);
  const selected = useRef(AT_END);
  const lastTyped = useRef('');
  /** Set only after an extra key, since a selection that is always controlled fights the keyboard's own. */
  const [caret, setCaret] = useState<typeof AT_END>();

  // A value from anywhere else, such as Swap, has its caret at the end.
  useEffect(
    () =>
      units.state.subscribe(({ entry: { value } }, before) => {
        if (value !== before.entry.value && value !== lastTyped.current) selected.current = AT_END;
      }),
    [units],
  );

  function type(value: string, position?: number) {
    const forced = position === undefined ? undefined : { start: position, end: position };
    selected.current = forced ?? selected.current;
    lastTyped.current = value;
    setCaret(forced);
    units.change({ value }, dialect);
  }

  const props = {
    selection: caret,
    onFocus: () => setEditing(true),
    // Android's Back hides the keyboard and leaves the focus, so the next tap brings no onFocus.
    onPressIn: () => setEditing(true),
    onChangeText: (text) => type(text),
    onSelectionChange({ nativeEvent }) {
      selected.current = nativeEvent.selection;
      setCaret(undefined);
    },
  } satisfies TextInputProps;

  return {
    input,
    props,
    editing,
    covered,
    insert(text: string) {
      const { value } = units.state.getState().entry;
      const before = value.slice(0, selected.current.start) + text;
      type(before + value.slice(selected.current.end), before.length);
      input.current?.focus();
    },
    clear() {
      type('');
      input.current?.focus();
    },
    finish() {
      setEditing(false);
      input.current?.blur();
    },
  };
}

export type ValueField = ReturnType<typeof useValueField>;
