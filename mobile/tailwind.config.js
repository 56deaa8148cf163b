// In a file of their own so that icons, gradients and charts read the same values.
const colors = require('./theme/colors.json');

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser sets fifty variables on every element, which doubles the time that it takes to style a screen.
  experimental: { optimizeUniversalDefaults: true },
  theme: {
    // Tailwind's base styles colour an empty field with gray-400, and its own is too faint to read.
    colors: { ...colors, gray: { 400: colors.quiet } },
    fontFamily: { regular: ['Inter'], strong: ['InterSemiBold'] },
    // `content` is a column without its gutters.
    extend: { maxWidth: { column: '720px', content: '688px' } },
  },
};
