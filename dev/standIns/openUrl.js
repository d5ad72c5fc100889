import { showSystemBanner } from './systemBanner';

/** A browser has no dialler, so it shows the link that a phone would open. */
export const openUrl = async (url) => showSystemBanner({ title: 'The phone would open', body: url });
