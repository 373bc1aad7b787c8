export { errorText, useErrorText } from './errorText';
export { useFormat } from './format';
export { deviceLanguage, i18n } from './instance';
