import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';

/** The value's input, and what the extra keys need to type into it. */
export function useValueField(value: string, onChange: (value: string) => void) {
  const input = useRef<TextInput>(null);
  /** Counted back from the end of the text, where it stays true while text is typed before it. */
  const selected = useRef({ start: 0, end: 0 });
  /** Set only after an extra key, since a selection that is always controlled fights the keyboard's own. */
  const [caret, setCaret] = useState<{ start: number; end: number }>();
  const [editing, setEditing] = useState(false);

  useEffect(() => {
    const hiding = Keyboard.addListener('keyboardDidHide', () => setEditing(false));
    return () => hiding.remove();
  }, []);

  const props = {
    value,
    selection: caret,
    onFocus: () => setEditing(true),
    // Android's Back hides the keyboard and leaves the focus, so the next tap brings no onFocus.
    onPressIn: () => setEditing(true),
    onChangeText(text) {
      selected.current.start = selected.current.end;
      setCaret(undefined);
      onChange(text);
    },
    onSelectionChange({ nativeEvent: { selection } }) {
      const back = (position: number) => Math.max(0, value.length - position);
      selected.current = { start: back(selection.start), end: back(selection.end) };
      setCaret(undefined);
    },
  } satisfies TextInputProps;

  return {
    input,
    props,
    editing,
    insert(text: string) {
      const at = (back: number) => Math.max(0, value.length - back);
      const { start, end } = selected.current;
      const before = value.slice(0, at(start)) + text;
      selected.current = { start: end, end };
      setCaret({ start: before.length, end: before.length });
      onChange(before + value.slice(at(end)));
      input.current?.focus();
    },
    clear() {
      selected.current = { start: 0, end: 0 };
      onChange('');
      input.current?.focus();
    },
    finish() {
      setEditing(false);
      input.current?.blur();
    },
  };
}

export type ValueField = ReturnType<typeof useValueField>;
