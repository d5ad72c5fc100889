/** Each colour as `[light, dark]`. Tailwind classes such as `bg-surface` and `text-danger` use these names. */
const COLORS = {
    background: ['#F4F5F7', '#0C111D'],
    surface: ['#FFFFFF', '#161B26'],
    muted: ['#F2F4F7', '#1F242F'],
    border: ['#E4E7EC', '#333741'],
    divider: ['#EAECF0', '#262B36'],
    scrim: ['#101828', '#000000'],
    primary: ['#101828', '#F5F5F6'],
    secondary: ['#475467', '#CECFD2'],
    tertiary: ['#667085', '#94969C'],
    inverse: ['#FFFFFF', '#FFFFFF'],
    'accent-fill': ['#4F46E5', '#4F46E5'],
    accent: ['#4F46E5', '#A5B4FC'],
    'accent-soft': ['#EEF2FF', '#1E1B4B'],
    success: ['#067647', '#75E0A7'],
    'success-soft': ['#ECFDF3', '#053321'],
    warning: ['#B54708', '#FEC84B'],
    'warning-soft': ['#FFFAEB', '#4E1D09'],
    danger: ['#B42318', '#FDA29B'],
    'danger-soft': ['#FEF3F2', '#55160C'],
    info: ['#175CD3', '#84CAFF'],
    'info-soft': ['#EFF8FF', '#102A56'],
    purple: ['#6941C6', '#BDB4FE'],
    'purple-soft': ['#F4F3FF', '#27115F'],
};

const buildPalette = (index) => Object.fromEntries(Object.entries(COLORS).map(([name, pair]) => [name, pair[index]]));

export const PALETTES = { light: buildPalette(0), dark: buildPalette(1) };

/** The classes of each `tone` prop, written in full so that Tailwind finds them. */
export const TONE_CLASSES = {
    primary: { text: 'text-primary', fill: 'bg-primary', soft: 'bg-muted' },
    secondary: { text: 'text-secondary', fill: 'bg-tertiary', soft: 'bg-muted' },
    tertiary: { text: 'text-tertiary', fill: 'bg-tertiary', soft: 'bg-muted' },
    inverse: { text: 'text-inverse', fill: 'bg-inverse', soft: 'bg-accent-fill' },
    accent: { text: 'text-accent', fill: 'bg-accent', soft: 'bg-accent-soft' },
    success: { text: 'text-success', fill: 'bg-success', soft: 'bg-success-soft' },
    warning: { text: 'text-warning', fill: 'bg-warning', soft: 'bg-warning-soft' },
    danger: { text: 'text-danger', fill: 'bg-danger', soft: 'bg-danger-soft' },
    info: { text: 'text-info', fill: 'bg-info', soft: 'bg-info-soft' },
    purple: { text: 'text-purple', fill: 'bg-purple', soft: 'bg-purple-soft' },
};

export const TABLET_MIN_WIDTH = 768;

/** iOS scales text by up to 3.6, and Android by up to 2. */
export const MAX_FONT_SCALE = 2;
/** For text in bars and fixed grids, which cannot grow with it. */
export const MAX_BAR_FONT_SCALE = 1.2;
