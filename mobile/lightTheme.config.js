const { withAndroidStyles } = require('expo/config-plugins');

/** Android's template follows dark mode, which would darken the pickers; `userInterfaceStyle` reaches only iOS. */
module.exports = (config) =>
  withAndroidStyles(config, (styles) => {
    const theme = styles.modResults.resources.style.find(({ $ }) => $.name === 'AppTheme');
    theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return styles;
  });
