import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { getQueryError } from '../../domain/market';
import { convertToSingleLine, normalizeText } from '../../domain/text';

const DEBOUNCE_MS = 300;

/** `input` is the field's text. `query` follows it after a pause, unless it has an `error`. */
export function useSearchQuery() {
  const [input, setInput] = useState('');
  const [query, setQuery] = useState('');
  const scheduleQuery = useDebouncedCallback(setQuery, DEBOUNCE_MS);

  function changeInput(text) {
    setInput(convertToSingleLine(text));
    if (!getQueryError(text)) scheduleQuery(normalizeText(text));
  }

  function clearInput() {
    changeInput('');
    scheduleQuery.flush();
  }

  return {
    input,
    query,
    error: getQueryError(input),
    changeInput,
    clearInput,
    submitInput: scheduleQuery.flush,
  };
}
