const VISIBLE_MS = 6000;

/** A browser has no dialler, so it shows the link that a phone would open. */
export const openUrl = async (url) => {
    document.querySelector('.system-banner')?.remove();
    const banner = Object.assign(document.createElement('output'), {
        className: 'system-banner',
        textContent: `The phone would open ${url}`,
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), VISIBLE_MS);
};
