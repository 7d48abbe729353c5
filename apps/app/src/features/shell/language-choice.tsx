import { Chips } from '@trades/ui';
import { LANGUAGE_OPTIONS, useLanguage, useTexts } from '../../platform/language';
import { texts } from './texts';

export function LanguageChoice() {
  const t = useTexts(texts);
  const { language, setLanguage } = useLanguage();
  return <Chips label={t('language')} options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />;
}
