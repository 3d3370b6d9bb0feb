import type { ComponentChildren, VNode } from 'preact';
import { brandColors } from '../brand.js';
import { renderHtmlDocument } from '../utils/html.js';
import { PAGE_STYLES } from './pageStyles.js';

function Logo(): VNode {
  return (
    <svg width="40" height="40" viewBox="0 0 88 88" fill="none" aria-hidden="true">
      <rect width="88" height="88" rx="22" fill={brandColors.highlight} />
      <g stroke={brandColors.surface} stroke-width="4">
        <circle cx="30" cy="30" r="9" />
        <circle cx="30" cy="58" r="9" />
        <circle cx="58" cy="58" r="9" />
      </g>
      <circle cx="58" cy="30" r="13" fill={brandColors.accent} />
      <path d="M52 30.5l4.2 4.2 8-8.7" stroke={brandColors.highlight} stroke-width="3.6" />
    </svg>
  );
}

/** Renders a public web page with `title` as its heading. Pages use no JavaScript. */
export function renderPage(title: string, content: ComponentChildren): string {
  return renderHtmlDocument(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>{`${title} · Invigil`}</title>
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES }} />
      </head>
      <body>
        <header>
          <Logo />
          Invigil
        </header>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>,
  );
}
