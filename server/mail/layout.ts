import escapeHtml from 'escape-html';
import type {MailContent} from './mailer';

/** A paragraph, or a code to set large. */
type Block = string | {code: string};

const blockHtml = (block: Block): string =>
  typeof block === 'string'
    ? `<p style="margin:0 0 16px;white-space:pre-wrap">${escapeHtml(block)}</p>`
    : `<p style="margin:0 0 16px;padding:16px;border-radius:16px;background:#E3F6FD;font-size:32px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(block.code)}</p>`;

/** The same words as plain text and as HTML, which loads nothing from anywhere. */
export const composeMail = (
  subject: string,
  ...blocks: Block[]
): MailContent => ({
  subject,
  text: [
    ...blocks.map(block => (typeof block === 'string' ? block : block.code)),
    'Lapbeam',
  ].join('\n\n'),
  html: `<!doctype html>
<html lang="en-GB">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#E9EEF3">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font:16px/1.5 Poppins,Helvetica,Arial,sans-serif;color:rgb(33,33,33)">
<tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;background:rgb(33,33,33);color:#FFF;font-size:24px;font-style:italic;font-weight:700">Lap<span style="color:#00AEEF">beam</span></td></tr>
<tr><td style="padding:28px 28px 12px;border-radius:0 0 20px 20px;background:#FFF">
<h1 style="margin:0 0 16px;font-size:20px">${escapeHtml(subject)}</h1>
${blocks.map(blockHtml).join('\n')}
</td></tr>
</table>
</body>
</html>`,
});
