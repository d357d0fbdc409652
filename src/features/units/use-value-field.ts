import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';

const AT_END = { start: Infinity, end: Infinity };

/** The value's input, and what the extra keys need to type into it. */
export function useValueField(value: string, onChange: (value: string) => void) {
  const input = useRef<TextInput>(null);
  const selected = useRef(AT_END);
  /** The last text typed here. A value from anywhere else, such as Swap, has its caret at the end. */
  const typed = useRef(value);
  /** Set only after an extra key, since a selection that is always controlled fights the keyboard's own. */
  const [caret, setCaret] = useState<{ start: number; end: number }>();
  const [editing, setEditing] = useState(false);

  useEffect(() => {
    if (value !== typed.current) selected.current = AT_END;
  }, [value]);

  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => setEditing(false));
    return () => hiding.remove();
  }, []);

  function change(text: string, position?: number) {
    typed.current = text;
    const forced = position === undefined ? undefined : { start: position, end: position };
    selected.current = forced ?? selected.current;
    setCaret(forced);
    onChange(text);
  }

  const props = {
    value,
    selection: caret,
    onFocus: () => setEditing(true),
    // Android's Back hides the keyboard and leaves the focus, so the next tap brings no onFocus.
    onPressIn: () => setEditing(true),
    onChangeText: (text) => change(text),
    onSelectionChange({ nativeEvent }) {
      selected.current = nativeEvent.selection;
      setCaret(undefined);
    },
  } satisfies TextInputProps;

  return {
    input,
    props,
    editing,
    insert(text: string) {
      const before = value.slice(0, selected.current.start) + text;
      change(before + value.slice(selected.current.end), before.length);
      input.current?.focus();
    },
    clear() {
      change('');
      input.current?.focus();
    },
    finish() {
      setEditing(false);
      input.current?.blur();
    },
  };
}

export type ValueField = ReturnType<typeof useValueField>;
