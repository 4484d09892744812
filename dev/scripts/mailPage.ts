import { createServer, type Server } from 'node:http';
import escapeHtml from 'escape-html';
import type { CaughtMail } from './mailCatcher';

const PAGE_STYLE = `
  body { max-width: 40rem; margin: 2rem auto; font: 16px/1.5 system-ui; }
  article { border-top: 1px solid #8886; }
  pre { white-space: pre-wrap; font: inherit; }`;

function renderMessage({ to, subject, text, receivedAt }: CaughtMail): string {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</p>
    <pre>${escapeHtml(text)}</pre>
  </article>`;
}

/** Serves a page on the loopback interface that lists `messages`. */
export function serveMailPage(messages: CaughtMail[], port: number): Server {
  return createServer((_request, response) => {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(`<!doctype html>
      <meta name="color-scheme" content="light dark">
      <title>Pairvi dev mail</title>
      <style>${PAGE_STYLE}</style>
      <h1>Pairvi dev mail</h1>
      ${messages.map(renderMessage).join('') || '<p>No mail yet. Reload after the app sends one.</p>'}`);
  }).listen(port, '127.0.0.1');
}
