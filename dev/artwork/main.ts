import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { androidArtwork } from './android';
import { iosArtwork } from './ios';

const folders = {
  'android/app/src/main': androidArtwork(),
  'ios/Meokjul/Images.xcassets': iosArtwork(),
};

for (const [folder, files] of Object.entries(folders)) {
  for (const [name, content] of Object.entries(files)) {
    const path = `${folder}/${name}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, await content);
  }
  console.log(`${folder}: ${Object.keys(files).length} files`);
}
