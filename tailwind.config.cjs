const { PALETTES } = require('./src/theme/tokens.js');

module.exports = {
    content: ['./src/**/*.js', './dev/standIns/**/*.js'],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    // Each weight is a font family, since Android selects a bundled font by file name.
    corePlugins: { fontWeight: false },
    theme: {
        colors: {
            transparent: 'transparent',
            ...Object.fromEntries(
                Object.keys(PALETTES.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
            ),
        },
        borderRadius: { none: '0', sm: '6px', md: '10px', lg: '12px', xl: '16px', full: '9999px' },
        fontSize: {
            xs: ['12px', '16px'],
            sm: ['13px', '18px'],
            base: ['15px', '20px'],
            lg: ['17px', '22px'],
            xl: ['20px', '26px'],
            '2xl': ['24px', '30px'],
        },
        extend: {
            fontFamily: {
                regular: ['Inter-Regular'],
                medium: ['Inter-Medium'],
                semibold: ['Inter-SemiBold'],
                bold: ['Inter-Bold'],
            },
        },
    },
};
