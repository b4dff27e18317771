<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.subject }}</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #fdf0f6; font-family: Inter, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" style="max-width: 460px; border-radius: 24px; background: #ffffff">
      <tr>
        <td style="padding: 32px 28px">
          <p style="margin: 0 0 24px; color: #be185d; font-size: 22px; font-weight: 800">Ritma</p>
          <h1 style="margin: 0 0 8px; color: #0f172a; font-size: 28px; letter-spacing: -0.6px">{{ text.mail_heading }}</h1>
          <p style="margin: 0 0 24px; color: #334155; font-size: 16px; line-height: 24px">{{ text.mail_body }}</p>
          <a href="{{ link }}" style="display: block; padding: 16px; border-radius: 16px; background: #be185d; color: #ffffff; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none">{{ text.mail_button }}</a>
          <p style="margin: 24px 0 0; color: #5b6b82; font-size: 13px; line-height: 20px">
            {{ text.mail_expiry.format(minutes=minutes) }} {{ text.mail_footer }}
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
