import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: dark; font: 15px/1.4 system-ui, sans-serif; background: #151922; color: #f4f6fa }
  * { box-sizing: border-box }
  body { margin: 0 auto; padding: 2px; max-width: 640px }
  article { margin: 12px; padding: 4px 16px; border-radius: 14px; background: #1f2430 }
  h1 { margin: 16px 12px } h2 { font-size: 16px } pre { white-space: pre-wrap; font: inherit }
  label, small { display: block; margin: 0 0 6px; font-size: 13px; color: #9aa3b5 }
  input, select, button { min-height: 48px; margin: 0 0 12px; padding: 0 14px; border-radius: 14px; font: inherit }
  input, select { width: 100%; border: 1px solid #2a3040; background: #0b0d12; color: inherit; font-size: 16px }
  button { border: 0; background: #ffc53d; color: #0b0d12; font-weight: 700; cursor: pointer }
  [role='alert'] { margin: 0; color: #ff6b6b }`;

/** Wraps `bodyHtml`, which the caller has escaped, in a stand-in's page. */
export function renderPage(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLES}</style>${bodyHtml}</html>`;
}
