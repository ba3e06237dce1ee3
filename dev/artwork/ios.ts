import mark from '../../src/theme/mark.json';
import palette from '../../src/theme/palette.json';
import { logoPng } from './png';

const contents = (entries: object) =>
  `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

const icons = [
  ...[20, 29, 40, 60].flatMap(points =>
    [2, 3].map(scale => ({ idiom: 'iphone', points, scale })),
  ),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];

const launchLogos = [1, 2, 3].map(scale => ({
  idiom: 'universal',
  points: mark.launchSize,
  scale,
}));

function imageSet(folder: string, images: typeof icons, isIcon: boolean) {
  const nameOf = ({ points, scale }) => `${points}@${scale}x.png`;
  return {
    [`${folder}/Contents.json`]: contents({
      images: images.map(image => ({
        filename: nameOf(image),
        idiom: image.idiom,
        scale: `${image.scale}x`,
        size: isIcon ? `${image.points}x${image.points}` : undefined,
      })),
    }),
    ...Object.fromEntries(
      images.map(image => [
        `${folder}/${nameOf(image)}`,
        // iOS rounds an icon's corners itself.
        logoPng(image.points * image.scale, isIcon ? 0 : undefined),
      ]),
    ),
  };
}

function color(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => `0x${pair}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

/** By their paths in the asset catalog. */
export const iosArtwork = () => ({
  ...imageSet('AppIcon.appiconset', icons, true),
  ...imageSet('LaunchLogo.imageset', launchLogos, false),
  'Background.colorset/Contents.json': contents({
    colors: [
      color(palette.light.background),
      {
        ...color(palette.dark.background),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  }),
});
