import { useToast } from '@trades/ui';
import { useExplain } from '../language';

interface Outcome {
  /** The toast on success. */
  done: string;
  undo?(): unknown;
}

/** Runs a one-tap action, shows its failure as a toast, and resolves to whether it worked. */
export function useAction() {
  const toast = useToast();
  const explain = useExplain();

  return async function act(action: () => unknown, outcome?: Outcome): Promise<boolean> {
    try {
      await action();
    } catch (failure) {
      toast({ text: explain(failure), tone: 'problem' });
      return false;
    }
    const undo = outcome?.undo;
    if (outcome) toast({ text: outcome.done, onUndo: undo && (() => act(undo)) });
    return true;
  };
}
