import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

/** Renders an `<html>` element. Preact escapes every text node and attribute value. */
export function renderHtmlDocument(htmlElement: VNode): string {
  return `<!doctype html>${renderToString(htmlElement)}`;
}
