module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // In a file of their own so that icons, gradients and charts read the same values.
    colors: require('./theme/colors.json'),
    fontFamily: { regular: ['Inter'], strong: ['InterSemiBold'] },
    extend: { maxWidth: { column: '720px' } },
  },
};
