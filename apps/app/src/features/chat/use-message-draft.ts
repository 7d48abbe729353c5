import { useRef, useState } from 'react';
import { useDraft } from '../../platform/forms/drafts';

type Draft = { text: string; photoIds: string[] };

/** What is written but not sent. It outlasts leaving the chat, and a restart. */
export function useMessageDraft(projectId: string) {
  const kept = useDraft(`chat/${projectId}`);
  const [draft, setDraft] = useState((): Draft => ({ text: '', photoIds: [], ...kept.read() }));
  const latest = useRef(draft);

  /** Gives the draft as it was. Keys and photos can come faster than renders. */
  function change(changesTo: (draft: Draft) => Partial<Draft>): Draft {
    const before = latest.current;
    const next = { ...before, ...changesTo(before) };
    latest.current = next;
    setDraft(next);
    kept.write(next.text || next.photoIds.length > 0 ? next : {});
    return before;
  }

  return [draft, change] as const;
}
