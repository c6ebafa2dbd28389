import {useState} from 'react';

interface FieldDraft<Value> {
  /** The text being typed, or null when the field shows the stored value. */
  draftText: string | null;
  /** The stored value before typing began. */
  initialValue: Value;
  setDraftText: (text: string) => void;
  clearDraft: () => void;
}

/** Holds typed text, which may be invalid, apart from the stored value. */
export function useFieldDraft<Value>(storedValue: Value): FieldDraft<Value> {
  const [draft, setDraft] = useState<{
    text: string;
    initialValue: Value;
  } | null>(null);
  const initialValue = draft ? draft.initialValue : storedValue;
  return {
    draftText: draft?.text ?? null,
    initialValue,
    setDraftText: text => setDraft({text, initialValue}),
    clearDraft: () => setDraft(null),
  };
}
