import { prepareSchoolSearch, searchSchools } from '@advice/shared/schoolSearch.js';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const SUGGESTIONS = 8;
const TYPING_PAUSE_MS = 80;
// The index is built once the screen has had time to draw.
const INDEX_DELAY_MS = 600;

/** `{ text, type, clear, schools, best() }`. `schools` is null while the box is blank. */
export function useSchoolSuggestions() {
  const [text, setText] = useState('');
  const [schools, setSchools] = useState(null);
  const [suggest] = useState(() =>
    debounce((query) => setSchools(searchSchools(query, SUGGESTIONS)), TYPING_PAUSE_MS),
  );

  useEffect(() => {
    const timer = setTimeout(prepareSchoolSearch, INDEX_DELAY_MS);
    return () => {
      clearTimeout(timer);
      suggest.cancel();
    };
  }, [suggest]);

  function type(query) {
    setText(query);
    if (query.trim()) return suggest(query);
    suggest.cancel();
    setSchools(null);
  }
  // `schools` may be a keystroke behind.
  const best = () => searchSchools(text, 1)[0];
  return { text, type, clear: () => type(''), schools, best };
}
