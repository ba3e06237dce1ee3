import mark from '../../src/theme/mark.json';
import palette from '../../src/theme/palette.json';
import { logoPng } from './png';

const { primary, paper } = palette.light;
const { side, corner, strokeWidth, lines, pin } = mark;

const LAUNCHER_DP = 48;
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const xml = (body: string) =>
  `<?xml version="1.0" encoding="utf-8"?>\n<!-- Written by \`npm run artwork\`. -->\n${body}\n`;

const straight = side - 2 * corner;
const turn = (x: number, y: number) =>
  `a${corner} ${corner} 0 0 1 ${x * corner} ${y * corner}`;
const tile = `
        <path
            android:fillColor="${primary}"
            android:pathData="M${corner} 0h${straight}${turn(1, 1)}v${straight}${turn(-1, 1)}h-${straight}${turn(-1, -1)}v-${straight}${turn(1, -1)}z" />`;

/** The mark, centred on a square of `units` of its own that measures `dp`. */
const vector = (dp: number, units: number, ground = '') =>
  xml(`<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${units}"
    android:viewportHeight="${units}">
    <group
        android:translateX="${(units - side) / 2}"
        android:translateY="${(units - side) / 2}">${ground}
        <path
            android:pathData="${lines}"
            android:strokeColor="${paper}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${strokeWidth}" />
        <path
            android:fillColor="${paper}"
            android:pathData="${pin}" />
    </group>
</vector>`);

const colors = (theme: typeof palette.light) =>
  xml(`<resources>
    <color name="app_background">${theme.background}</color>
    <color name="app_primary">${theme.primary}</color>
    <color name="ic_launcher_background">${primary}</color>
</resources>`);

/** By their paths in the app's main source set. */
export const androidArtwork = () => ({
  'ic_launcher-playstore.png': logoPng(512, 0),
  // A launcher shows the middle two thirds of an adaptive icon.
  'res/drawable/ic_launcher_foreground.xml': vector(108, side * 1.5),
  // Android draws only the outline of a notification's icon, so it has no ground and little margin.
  'res/drawable/ic_notification.xml': vector(24, side * 0.75),
  'res/drawable/launch_logo.xml': vector(mark.launchSize, side, tile),
  'res/values/colors.xml': colors(palette.light),
  'res/values-night/colors.xml': colors(palette.dark),
  ...Object.fromEntries(
    Object.entries(densities).flatMap(([name, scale]) => [
      [`res/mipmap-${name}/ic_launcher.png`, logoPng(LAUNCHER_DP * scale)],
      [
        `res/mipmap-${name}/ic_launcher_round.png`,
        logoPng(LAUNCHER_DP * scale, side / 2),
      ],
    ]),
  ),
});
