import Toast from 'react-native-toast-message';
import i18n, { CATALOGS } from '../i18n';
import { requestConfirmation } from '../stores/overlay.store';

/** @type {(error: Error) => string} The text under `refusals.<reason>` in any catalog, with `error.details` as values. */
export const describeError = (error) =>
    i18n.t([...Object.keys(CATALOGS).map((name) => `${name}.refusals.${error.reason}`), 'common.unexpectedError'], {
        replace: error.details ?? {},
    });

/** @type {(message: string, tone?: 'success' | 'warning' | 'danger' | 'info') => void} */
export const showToast = (message, tone = 'success') =>
    Toast.show({ type: 'message', text1: message, props: { tone }, visibilityTime: tone === 'success' ? 3000 : 6000 });

/** @type {(error: Error) => void} */
export const showErrorToast = (error) => {
    if (!error.reason) {
        console.warn('action failed', error);
    }
    showToast(describeError(error), 'danger');
};

/** @type {() => Promise<boolean>} */
export const confirmDiscard = () =>
    requestConfirmation({
        title: i18n.t('common.discard.title'),
        message: i18n.t('common.discard.message'),
        confirmLabel: i18n.t('common.discard.confirm'),
        cancelLabel: i18n.t('common.discard.cancel'),
        isDestructive: true,
    });
