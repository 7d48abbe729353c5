export { useExplain } from './explain';
export { useFormat } from './format';
export { LANGUAGE_OPTIONS, useLanguage, useTexts } from './language';
