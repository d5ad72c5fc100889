// Prints the native styles that NativeWind compiles from the classes in the sources, as JSON.
process.env.NATIVEWIND_OS = 'ios';
const { readFileSync } = require('node:fs');
const postcss = require('postcss');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');
const tailwindcss = require('tailwindcss');

postcss([tailwindcss])
    .process(readFileSync('global.css', 'utf8'), { from: 'global.css' })
    .then(({ css }) => console.log(JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }))));
