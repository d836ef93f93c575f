import { TRANSLATIONS } from './';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS };
  }
}
