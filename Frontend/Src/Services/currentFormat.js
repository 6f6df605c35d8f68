import { createFormat } from '../../utils/format';
import { i18n } from '../Locales';

const byLanguage = {};

/** A store of the format for the app's language. It is shared, since every row's parts ask for it. */
export const currentFormat = {
  getSnapshot() {
    const { language } = i18n;
    return (byLanguage[language] ??= createFormat(i18n.getFixedT(language), language));
  },
  subscribe(listener) {
    i18n.on('languageChanged', listener);
    return () => i18n.off('languageChanged', listener);
  },
};
