import { CODE_LENGTH, CODE_LIFETIME_MINUTES, type ErrorCode } from '@/contract/api';
import { ACCOUNT_DELETION_DOCUMENT, BILLING_CONTINUES_NOTICE } from '@/contract/legal';

import { escapeHtml, renderPage, renderParagraph } from './html';

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalidRequest: 'That doesn’t look right. Check what you entered and try again.',
  invalidCode: 'That code didn’t work. Check the newest email, or start again for a new code.',
  rateLimited:
    'That was a lot of requests in a short time. Use the newest code we sent, or start again later.',
};
const DEFAULT_ERROR_MESSAGE =
  'Something went wrong on our side. Please try again in a few minutes.';

export function renderEmailForm(): string {
  return `<form method="post" action="/account-deletion/code">
    <label for="email">Email</label>
    <input id="email" name="email" type="email" autocomplete="email" required>
    <button>Email me a code</button>
  </form>`;
}

function renderCodeForm(email: string): string {
  return `<form method="post" action="/account-deletion/confirm">
    <input name="email" type="hidden" value="${escapeHtml(email)}">
    <label for="code">${CODE_LENGTH}-digit code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
    ${renderParagraph(BILLING_CONTINUES_NOTICE)}
    <button>Delete my account</button>
    <a href="/account-deletion">Start again</a>
  </form>`;
}

export function renderCodePage(email: string): string {
  const message = `We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`;
  return renderPage('Check your email', renderParagraph(message) + renderCodeForm(email));
}

/** Shows the code form for email, or the email form when email is undefined. */
export function renderErrorPage(code: ErrorCode, email: string | undefined): string {
  const alertHtml = `<p role="alert">${escapeHtml(ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE)}</p>`;
  const formHtml = email === undefined ? renderEmailForm() : renderCodeForm(email);
  return renderPage(ACCOUNT_DELETION_DOCUMENT.title, alertHtml + formHtml);
}

export function renderDeletedPage(): string {
  const paragraphs = ['Leeward no longer has an account for that email.', BILLING_CONTINUES_NOTICE];
  return renderPage('Your account is deleted', paragraphs.map(renderParagraph).join(''));
}
