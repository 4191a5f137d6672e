import type { LegalDocument } from '@/contract/legal';

const STYLESHEET = `
  :root { color-scheme: light dark; --page: #F4F5F7; --card: #FFFFFF; --text: #17232F;
    --primary: #1E7560; --on-primary: #FFFFFF; --alert: #FCEEDB; --on-alert: #875010; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0E1823; --card: #182635; --text: #EEF3F7;
      --primary: #8FDCC4; --on-primary: #10202E; --alert: #463726; --on-alert: #FFCF9E; }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); overflow-wrap: anywhere;
    font: 1.0625rem/1.55 system-ui, sans-serif; }
  header { background: #24384D; color: #FFFFFF; border-radius: 0 0 24px 24px; }
  header div, main, nav { max-width: 40rem; margin: 0 auto; padding: 20px; }
  header div, h1 { font: 600 1.5rem/1.2 Georgia, serif; }
  h1 { margin: 8px 0; font-size: 2rem; }
  h2 { margin: 28px 0 0; font-size: 1.125rem; }
  p { margin: 8px 0; }
  nav { display: flex; flex-wrap: wrap; gap: 0 24px; }
  a { padding: 10px 0; color: var(--primary); }
  form { display: grid; gap: 12px; margin-top: 20px; padding: 16px; border-radius: 16px;
    background: var(--card); }
  label, button { font-weight: 600; }
  input, button { width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid GrayText;
    border-radius: 14px; font-size: inherit; }
  button { border: 0; background: var(--primary); color: var(--on-primary); cursor: pointer; }
  [role='alert'] { padding: 12px 16px; border-radius: 16px; background: var(--alert);
    color: var(--on-alert); }
`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderParagraph(text: string): string {
  return `<p>${escapeHtml(text)}</p>`;
}

export function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Leeward</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><div>Leeward</div></header>
    <main><h1>${escapeHtml(title)}</h1>${contentHtml}</main>
    <nav>
      <a href="/privacy">Privacy</a>
      <a href="/terms">Terms</a>
      <a href="/account-deletion">Delete your account</a>
    </nav>
  </body>
</html>`;
}

export function renderDocumentPage(
  { title, summary, sections }: LegalDocument,
  formHtml = '',
): string {
  const sectionsHtml = sections.flatMap(({ heading, paragraphs }) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map(renderParagraph),
  ]);
  return renderPage(title, [renderParagraph(summary), formHtml, ...sectionsHtml].join('\n'));
}
