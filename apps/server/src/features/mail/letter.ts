import { Liquid } from 'liquidjs'
import type { Row } from '../../platform/database/tables.ts'
import type { Letter } from '../../platform/mailer.ts'
import { buttons } from './wording.ts'

const html = new Liquid({ outputEscape: 'escape' })

// Mail readers drop style sheets, so every style is inline.
const LAYOUT = html.parse(`<!doctype html>
<html lang="{{ language }}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>{{ subject }}</title></head>
<body style="margin:0;padding:24px 12px;background:#F6F5F1;color:#1B2321;font:16px/1.5 -apple-system,'Segoe UI',Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:auto;padding:24px;background:#FFFFFF;border:1px solid #E3E1DA;border-radius:12px">
<p style="margin:0 0 16px;color:#123F3A;font-size:20px;font-weight:600">{{ orgName }}</p>
{% for paragraph in paragraphs %}<p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
{% endfor %}{% if secret %}<p style="margin:0;font-size:32px;font-weight:600;letter-spacing:4px">{{ secret }}</p>{% endif %}{% if link %}<p style="margin:24px 0 16px"><a href="{{ link }}" style="display:inline-block;padding:10px 18px;background:#123F3A;color:#FFFFFF;border-radius:8px;font-weight:600;text-decoration:none">{{ button }}</a></p>
<p style="margin:0;color:#5C6663;font-size:13px;word-break:break-all">{{ link }}</p>{% endif %}
</div>
</body>
</html>`)

export function letterOf(mail: Row<'outbox'>, orgName: string, address: string): Letter {
  const { subject, body, language, replyTo, secret } = mail
  const link = mail.path && address + mail.path
  const button = buttons[language][mail.kind] ?? buttons[language].other
  return {
    senderName: orgName,
    to: mail.recipient,
    replyTo,
    subject,
    text: [body, secret, link && `${button}\n${link}`, orgName].filter(Boolean).join('\n\n'),
    html: String(
      html.renderSync(LAYOUT, {
        language,
        subject,
        orgName,
        paragraphs: body.split('\n\n'),
        link,
        button,
        secret,
      }),
    ),
  }
}
