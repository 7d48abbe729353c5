import { useToast } from '@trades/ui';
import { useState } from 'react';
import { useExplain, useTexts } from '../../platform/language';
import { texts } from './texts';

/** Adds picked files one by one. One that fails is named afterwards, and holds up none of the others. */
export function useAddEach() {
  const t = useTexts(texts);
  const toast = useToast();
  const explain = useExplain();
  const [progress, setProgress] = useState<string>();

  async function addEach<Picked>(
    picked: Picked[],
    nameOf: (each: Picked) => string,
    add: (each: Picked) => Promise<unknown>,
  ) {
    const failures: { name: string; reason: string }[] = [];
    for (const [index, each] of picked.entries()) {
      setProgress(t('adding', { number: index + 1, total: picked.length }));
      await add(each).catch((failure) => failures.push({ name: nameOf(each), reason: explain(failure) }));
    }
    setProgress(undefined);
    if (failures[0]) toast({ tone: 'problem', text: t('notAdded', { ...failures[0], count: failures.length }) });
  }

  return { addEach, progress };
}
