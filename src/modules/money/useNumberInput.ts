import { useState } from 'react';
import type { TextInputProps } from 'react-native';

const MAX_NUMBER_LENGTH = 16;

interface NumberInputOptions {
  value: number | null;
  onChange: (value: number | null) => void;
  parseText: (text: string) => number | null;
  formatValue: (value: number) => string;
}

/**
 * Binds a text input to a number. The input shows the typed text while it is edited or cannot be
 * parsed, and the formatted value otherwise, so that the user sees how the text was read.
 */
export function useNumberInput({
  value,
  onChange,
  parseText,
  formatValue,
}: NumberInputOptions): TextInputProps {
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const formattedValue = value === null ? '' : formatValue(value);

  return {
    // A value set from outside, such as by a preset, supersedes the draft.
    value: draft?.value === value ? draft.text : formattedValue,
    inputMode: 'decimal',
    maxLength: MAX_NUMBER_LENGTH,
    selectTextOnFocus: true,
    onChangeText(text) {
      const parsedValue = parseText(text);
      setDraft({ text, value: parsedValue });
      onChange(parsedValue);
    },
    onBlur() {
      if (value !== null) setDraft(null);
    },
  };
}
