import { i18n } from '../locales';

/** The sentence to show for a failure: the server's or the client's own when there is one. */
export const messageOf = (error) => error?.message || i18n.t('common.unexpected');
