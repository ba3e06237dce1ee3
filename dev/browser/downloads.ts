import './shareSheet.css';
import type { Downloads } from '../../src/infrastructure/files/downloads';

const element = <Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
) => Object.assign(document.createElement(tag), properties);

/** The browser's own HTTP cache plays the app's, and a plain dialog plays the system's share sheet. */
export const browserDownloads: Downloads = {
  async fetch({ url, authorization, signal, onProgress }) {
    const { status, headers, body } = await fetch(url, {
      headers: { authorization },
      signal,
    });
    if (status !== 200) {
      return { outcome: 'refused', status };
    }
    let received = 0;
    const counter = new TransformStream({
      transform(chunk, output) {
        received += chunk.length;
        onProgress((100 * received) / Number(headers.get('content-length')));
        output.enqueue(chunk);
      },
    });
    const blob = await new Response(body.pipeThrough(counter), {
      headers,
    }).blob();
    return { outcome: 'cached', uri: URL.createObjectURL(blob) };
  },

  async save({ uri, name }) {
    element('a', { href: uri, download: name }).click();
    return 'saved';
  },

  async share({ uri, name }) {
    const sheet = element('dialog', {
      className: 'share-sheet',
      ariaLabel: 'Share sheet',
      onclose: () => sheet.remove(),
    });
    sheet.append(
      element('small', { textContent: "The phone's share sheet opens here" }),
      element('a', { textContent: name, href: uri, target: '_blank' }),
      element('button', { textContent: 'Done', onclick: () => sheet.close() }),
    );
    document.body.append(sheet);
    sheet.showModal();
  },
};
