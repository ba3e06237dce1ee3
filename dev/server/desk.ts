import type { RequestListener } from 'node:http';
import { showAddress } from '@meokjul/domain/addresses';
import escapeHtml from 'escape-html';
import { logins } from '../sample/cast';
import { cardTrayHtml } from './cardTray';
import { PASSWORD } from './people';
import type { SentMessage } from './messageSink';

export const DESK_PATH = '/desk';

const renderMessage = ({
  to,
  subject = 'SMS',
  text,
  attachments,
}: SentMessage) => `
  <article>
    <b>${escapeHtml(subject)}</b> <small>to ${escapeHtml(showAddress(to))}</small>
    <p>${escapeHtml(text.trim())}</p>
    <small>${attachments.map(({ filename }) => escapeHtml(filename)).join(', ')}</small>
  </article>`;

/** The page beside the app: test logins, test ID cards, and the mail and SMS that the server has sent. */
export const desk =
  (sentMessages: SentMessage[]): RequestListener =>
  (_, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8');
    response.end(`<!doctype html>
    <meta http-equiv="refresh" content="3"><meta name="color-scheme" content="light dark">
    <title>Meokjul desk</title>
    <style>
      body { font: 15px/1.5 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem }
      article { border: 1px solid #8884; border-radius: 12px; padding: 1rem; margin: .75rem 0 }
      p { white-space: pre-line; margin: .5rem 0 0 } td { padding-right: 1.5rem }
      .cards { display: grid; grid-template-columns: repeat(4, 1fr); gap: .75rem; margin-top: .75rem; font-size: 13px }
      .cards img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; background: #8882; border-radius: 8px }
    </style>
    <h1>Meokjul desk</h1>
    <h2>Test logins</h2>
    <table>${logins.map(row => `<tr>${row.map(cell => `<td>${cell}`).join('')}`).join('')}</table>
    <p>Password: <code>${PASSWORD}</code> · <a href="/" target="_blank" rel="noopener">Open the app in a new tab</a></p>
    <h2>Test ID cards</h2>
    <p>For 이도윤, who has a contract to sign. Click one to save it, then choose it in the app. The real check reads it.</p>
    <div class="cards">${cardTrayHtml}</div>
    <h2>Mail and SMS</h2>
    ${sentMessages.slice(-50).reverse().map(renderMessage).join('') || 'Nothing has been sent yet.'}`);
  };
