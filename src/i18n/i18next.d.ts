import type { TRANSLATIONS } from './index';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS };
  }
}
