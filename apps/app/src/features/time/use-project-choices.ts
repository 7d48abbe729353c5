import type { Option } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useProjectOptions } from '../projects/options';
import { texts } from './texts';
import { useProjectTitles } from './words';

/** What hours can be booked on: no project, an open one, or the one that they are on already. */
export function useProjectChoices(projectId: string | null): Option<string | null>[] {
  const t = useTexts(texts);
  const titleOf = useProjectTitles([{ projectId }]);
  const choices = [{ value: null, label: t('noProject') }, ...useProjectOptions()];
  const isOffered = choices.some(({ value }) => value === projectId);
  return isOffered ? choices : [...choices, { value: projectId, label: titleOf({ projectId }) }];
}
