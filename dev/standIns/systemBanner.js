const VISIBLE_MS = 6000;

/** Shows a banner of the simulated operating system. Only one with `onPress` takes pointer events. */
export const showSystemBanner = ({ title, body, onPress }) => {
    document.querySelector('.system-banner')?.remove();
    const banner = Object.assign(document.createElement(onPress ? 'button' : 'output'), { className: 'system-banner' });
    banner.append(Object.assign(document.createElement('b'), { textContent: title }), ` ${body}`);
    banner.addEventListener('click', () => {
        banner.remove();
        onPress();
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), VISIBLE_MS);
};
