import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import xcode from '@bacons/xcode/json';
import { openSync } from 'fontkit';
import { parse } from 'plist';
import sharp from 'sharp';
import tailwind from '../../tailwind.config';
import {
  app,
  APPLICATION_ID,
  filesUnder,
  read,
  readJson,
  readXml,
} from './support';

const folder = 'ios/Meokjul';
const info = parse(read(`${folder}/Info.plist`));
const projectText = read('ios/Meokjul.xcodeproj/project.pbxproj');
const { objects, rootObject } = xcode.parse(projectText);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const phases = target.buildPhases.map(id => objects[id]);

const scheme = 'ios/Meokjul.xcodeproj/xcshareddata/xcschemes/Meokjul.xcscheme';
readXml(scheme);
for (const id of (projectText + read(scheme)).match(/\b[0-9A-F]{24}\b/g)) {
  assert(objects[id], `the Xcode project has no object ${id}`);
}

const pathsById = new Map<string, string[]>();
function locate(id: string, parent: string): string[] {
  const { path = '', children } = objects[id];
  const here = join(parent, path);
  pathsById.set(id, children?.flatMap(child => locate(child, here)) ?? [here]);
  return pathsById.get(id);
}
locate(project.mainGroup, 'ios');

const built = phases
  .filter(({ isa }) => /Sources|Resources/.test(isa))
  .flatMap(({ files }) => files)
  .flatMap(id => pathsById.get(objects[id].fileRef));
built.forEach(path => assert(existsSync(path), `${path} is missing`));
assert.deepEqual(
  [...filesUnder(folder), ...filesUnder('assets/fonts')].filter(
    file => !built.some(path => file.startsWith(path)),
  ),
  [`${folder}/Info.plist`],
  'Xcode builds every other file into the app',
);

for (const id of objects[target.buildConfigurationList].buildConfigurations) {
  const settings = objects[id].buildSettings;
  assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, APPLICATION_ID);
  assert.equal(settings.DEVELOPMENT_TEAM, '$(APPLE_TEAM_ID)');
  assert.equal(String(settings.TARGETED_DEVICE_FAMILY), '1');
}
assert(
  phases.some(phase => phase.inputPaths?.[0]?.endsWith('/package.json')) &&
    !/MARKETING_VERSION|CURRENT_PROJECT_VERSION/.test(projectText),
  'the version comes from package.json alone',
);

// iOS finds a font by its PostScript name, and Android by its file's.
const families = Object.values(tailwind.theme.fontFamily).sort();
assert.deepEqual(
  info.UIAppFonts,
  families.map(family => `${family}.otf`),
);
assert.deepEqual(
  info.UIAppFonts.map(file => openSync(`assets/fonts/${file}`).postscriptName),
  families,
);

const swift = read(`${folder}/AppDelegate.swift`);
const [scene] =
  info.UIApplicationSceneManifest.UISceneConfigurations
    .UIWindowSceneSessionRoleApplication;
assert(
  swift.includes(`class ${scene.UISceneDelegateClassName.split('.')[1]}:`),
);
assert(swift.includes(`withModuleName: "${app.name}"`));
assert.match(read('ios/Podfile'), /setup_permissions\(\['Camera'\]\)/);
assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
assert.equal(info.CFBundleDisplayName, app.displayName);

const worded = [
  'CFBundleDisplayName',
  ...['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'LocationWhenInUse'].map(
    purpose => `NS${purpose}UsageDescription`,
  ),
];
assert.deepEqual(info.CFBundleLocalizations, ['ko', 'en']);
for (const language of info.CFBundleLocalizations) {
  assert(project.knownRegions.includes(language));
  const words = Object.fromEntries(
    Array.from(
      read(`${folder}/${language}.lproj/InfoPlist.strings`).matchAll(
        /^"(\w+)" = "([^"]+)";$/gm,
      ),
      ([, key, text]) => [key, text],
    ),
  );
  assert.deepEqual(Object.keys(words), worded);
  if (language === info.CFBundleDevelopmentRegion) {
    worded.forEach(key => assert.equal(info[key], words[key]));
  }
}

const reasonsIn = (path: string) =>
  (parse(read(path)).NSPrivacyAccessedAPITypes ?? []).flatMap(
    api => api.NSPrivacyAccessedAPITypeReasons ?? [],
  );
const declared = reasonsIn(`${folder}/PrivacyInfo.xcprivacy`);
for (const library of Object.keys(readJson('package.json').dependencies)) {
  const native = `node_modules/${library}/ios`;
  (existsSync(native) ? filesUnder(native) : [])
    .filter(path => path.endsWith('.xcprivacy'))
    .flatMap(reasonsIn)
    .forEach(reason =>
      assert(declared.includes(reason), `${library} gives reason ${reason}`),
    );
}

const catalog = `${folder}/Images.xcassets`;
const { image, namedColor } = readXml(
  `${folder}/${info.UILaunchStoryboardName}.storyboard`,
).document.resources;
assert(existsSync(`${catalog}/${image.name}.imageset`));
assert(existsSync(`${catalog}/${namedColor.name}.colorset`));

for (const path of filesUnder(catalog)) {
  const { images = [] } = basename(path) === 'Contents.json' && readJson(path);
  for (const { filename, size, scale } of images) {
    const { width, hasAlpha } = await sharp(
      join(dirname(path), filename),
    ).metadata();
    assert.equal(width, parseFloat(size ?? image.width) * parseFloat(scale));
    assert(!(size && hasAlpha), `the icon ${filename} has an alpha channel`);
  }
}

console.log('ios: project, plists, texts, fonts and artwork agree');
