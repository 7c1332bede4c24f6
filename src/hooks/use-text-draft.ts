import { useState } from 'react';
import type { GenericSchema } from 'valibot';

import { getTextError, normalizeText } from '@/domain/text-fields';

interface TextDraft {
  text: string;
  setText: (text: string) => void;
  hasChanges: boolean;
  /** Null until the first `validateText`. From then on it follows the text. */
  error: string | null;
  /** Returns whether the text is valid. */
  validateText: () => boolean;
}

/** The unsaved text of one field. */
export function useTextDraft(schema: GenericSchema<string, string>, initialText = ''): TextDraft {
  const [text, setText] = useState(initialText);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const error = getTextError(schema, text);

  return {
    text,
    setText,
    hasChanges: normalizeText(text) !== initialText,
    error: isErrorVisible ? error : null,
    validateText: () => {
      setIsErrorVisible(true);
      return error === null;
    },
  };
}
