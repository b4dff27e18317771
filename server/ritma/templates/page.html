<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Ritma</title>
    <style>
      :root { --page: #fdf0f6; --card: #ffffff; --strong: #0f172a; --text: #334155; --subtle: #5b6b82; --brand: #be185d; --link: #be185d; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #0b1120; --card: #151d2f; --strong: #f8fafc; --text: #cbd5e1; --subtle: #94a3b8; --brand: #d11f6a; --link: #f9a0c8; }
      }
      body { box-sizing: border-box; display: grid; place-items: center; min-height: 100vh; margin: 0; padding: 20px; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; }
      main { box-sizing: border-box; width: 100%; max-width: 460px; padding: 32px 24px; border-radius: 28px; background: var(--card); }
      h1 { margin: 16px 0 8px; color: var(--strong); font-size: 28px; line-height: 1.2; letter-spacing: -0.6px; }
      a { color: var(--link); }
      .button { display: block; margin: 24px 0; padding: 14px; border-radius: 16px; background: var(--brand); color: #ffffff; font-weight: 600; text-align: center; text-decoration: none; }
      .hint { margin-bottom: 0; color: var(--subtle); font-size: 14px; }
    </style>
  </head>
  <body>
    <main>
      <svg width="48" height="48" viewBox="20 17 66 66" fill="var(--brand)" role="img" aria-label="Ritma">
        <path d="M25 30C36 17 60 15 69 28c7 11 2 24-9 30 6 8 13 16 21 22-13 1-24-7-32-17-9 3-16 9-23 17-1-14 8-25 22-29 10-3 15-10 11-17-5-8-20-9-34-4z" />
        <circle cx="44" cy="39.5" r="7" />
      </svg>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
