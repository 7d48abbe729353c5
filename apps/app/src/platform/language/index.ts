export { useExplain } from './explain';
export { useFormat } from './format';
export { joined } from './joined';
export { LANGUAGE_OPTIONS, useLanguage, useTexts } from './language';
