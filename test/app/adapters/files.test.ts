import { accountRoutes } from '@meokjul/domain/accounts';
import BlobUtil from 'react-native-blob-util';
import { request } from 'react-native-permissions';
import Share from 'react-native-share';
import { downloader } from '../../../src/features/media/downloader';
import { Unreachable } from '../../../src/infrastructure/http/send';
import {
  answers,
  becomeAndroid,
  fs,
  namesIn,
  pickedPhoto,
  readUri,
  setSignal,
  writeFile,
} from '../phone';
import { newSite, PASSWORD } from '../support/launch';
import { getService } from '../support/services';

const { CacheDir, DocumentDir, LegacyDownloadDir } = fs.dirs;

describe('a download', () => {
  const cached = () => namesIn(`${CacheDir}/files`);
  const download = (fileId: string) =>
    getService(downloader)(
      { fileId, fileName: '', mime: 'application/pdf' },
      'full',
      () => {},
    );

  async function drawingId(tokens = {}) {
    const { customer, added } = await newSite('drawing');
    const signIn = await getService('api')(accountRoutes.logIn, {
      body: { email: customer.email, password: PASSWORD },
    });
    await getService('session').begin({ ...signIn, ...tokens });
    answers.length = 0;
    return added.id;
  }

  test('that meets a 401 renews the token once, keeps only the real file, and is not fetched again', async () => {
    const id = await drawingId({ accessToken: 'dead' });
    const uri = await download(id).done;
    expect(await download(id).done).toBe(uri);
    expect(answers.map(line => line.split(' /')[0])).toEqual([
      '401 GET',
      '200 POST',
      '200 GET',
    ]);
    expect(readUri(uri).toString('latin1', 0, 5)).toBe('%PDF-');
    expect(cached()).toHaveLength(1);
  });

  test('that is refused, cancelled or cut off leaves nothing behind', async () => {
    const id = await drawingId();
    await expect(
      download('00000000-0000-4000-8000-000000000000').done,
    ).rejects.toMatchObject({ code: 'not_found' });

    const transfer = download(id);
    setImmediate(transfer.stop);
    await expect(transfer.done).rejects.toBeInstanceOf(Unreachable);

    setSignal(false);
    await expect(download(id).done).rejects.toBeInstanceOf(Unreachable);
    expect(cached()).toEqual([]);
  });
});

describe('a cached file', () => {
  const file = {
    uri: `file://${CacheDir}/1.pdf`,
    name: '1층 평면도.pdf',
    mime: 'application/pdf',
  };
  beforeEach(() => {
    writeFile(`${CacheDir}/1.pdf`, Buffer.from('plan'));
  });

  test('is saved on an iPhone beside its namesake', async () => {
    await getService('downloads').save(file);
    expect(await getService('downloads').save(file)).toBe('saved');
    expect(namesIn(DocumentDir)).toEqual([file.name, '1층 평면도 (2).pdf']);
  });

  test('goes through the media store from Android 10, and says when that fails', async () => {
    becomeAndroid(29);
    expect(await getService('downloads').save(file)).toBe('saved');
    BlobUtil.MediaCollection.copyToMediaStore.mockRejectedValueOnce(
      new Error(),
    );
    expect(await getService('downloads').save(file)).toBe('failed');
    expect(request).not.toHaveBeenCalled();
  });

  test('needs permission on Android 9', async () => {
    becomeAndroid(28);
    request.mockResolvedValueOnce('denied').mockResolvedValueOnce('granted');
    expect(await getService('downloads').save(file)).toBe('denied');
    expect(await getService('downloads').save(file)).toBe('saved');
    expect(namesIn(LegacyDownloadDir)).toEqual([file.name]);
  });

  test('is shared from the cache under its own name, also the second time', async () => {
    await getService('downloads').share(file);
    await getService('downloads').share(file);
    const [{ url, failOnCancel }] = Share.open.mock.lastCall;
    expect(url).toBe(`${file.uri}.shared/${encodeURI(file.name)}`);
    expect(String(readUri(url))).toBe('plan');
    expect(failOnCancel).toBe(false);
  });
});

describe('local files', () => {
  test('are kept out of the Files app, of backups and of a cache wipe', async () => {
    const files = getService('localFiles');
    await files.keep('a.jpg', pickedPhoto());
    await files.keep('b.jpg', pickedPhoto());
    await files.wipeCache();
    expect(namesIn('/app/Library/unsent')).toEqual(['a.jpg', 'b.jpg']);
    expect(namesIn('/app/tmp')).toEqual([]);
    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
      '/app/Library/unsent',
    );
  });

  test("forget a photo with the copy that Android's picker hides, and refuse to upload what is gone", async () => {
    becomeAndroid();
    writeFile(`${CacheDir}/other`, Buffer.alloc(1));
    const [photo] = [pickedPhoto(CacheDir), pickedPhoto(CacheDir)];
    await getService('localFiles').forgetPicked(photo);
    expect(namesIn(CacheDir)).toEqual(['other']);
    await expect(
      getService('localFiles').formPart(photo),
    ).rejects.toMatchObject({
      code: 'file_damaged',
    });
  });
});
