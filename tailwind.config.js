const palette = require('./src/theme/palette.json');

const names = Object.keys(palette.light);
const byName = (list, entry) => Object.fromEntries(list.map(entry));
const channels = hex =>
  hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16))
    .join(' ');
const variables = theme =>
  byName(names, name => [`--${name}`, channels(theme[name])]);

module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  // The kit builds these from a colour's name.
  safelist: names.flatMap(name => [`text-${name}`, `bg-${name}`]),
  theme: {
    colors: {
      transparent: 'transparent',
      ...byName(names, name => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    // Only type is sized in rem, so a larger root font scales text alone, as a phone's setting does.
    spacing: {
      px: '1px',
      ...byName([0.5, 1.5, 2.5, 3.5, ...Array(97).keys()], step => [
        step,
        `${step * 4}px`,
      ]),
    },
    borderRadius: {
      none: '0',
      sm: '4px',
      md: '6px',
      lg: '8px',
      xl: '12px',
      '2xl': '16px',
      '3xl': '24px',
      full: '9999px',
    },
    // Android finds an asset font by its file name and ignores weights, so each weight is a family.
    fontFamily: {
      regular: 'Pretendard-Regular',
      medium: 'Pretendard-Medium',
      semibold: 'Pretendard-SemiBold',
      bold: 'Pretendard-Bold',
    },
    fontWeight: {},
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': variables(palette.dark),
        },
      }),
  ],
};
