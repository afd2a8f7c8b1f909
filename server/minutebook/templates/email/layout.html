{# The layout of every email. Styles are inline for mail clients that drop <style>; the classes add dark mode and optional spacing. #}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    .card > p:last-child { margin-bottom: 0 !important; }
    @media (prefers-color-scheme: dark) {
      .page { background: #1a1a1a !important; }
      .card { background: #2c2c2c !important; border-left-color: #4db8d9 !important; }
      .inset { background: #1a1a1a !important; }
      .text { color: #ecedee !important; }
      .muted { color: #a6adb3 !important; }
      .accent { color: #6cc8e4 !important; }
      .decision { color: #c3b2f8 !important; }
      .task { color: #f5b560 !important; }
      .danger { color: #ff9a91 !important; }
      .ruled { border-color: #404040 !important; }
      .button { background: #4db8d9 !important; color: #04202a !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;background:#f5f4f0">
  <div class="page text" role="main" style="padding:20px 12px;background:#f5f4f0;color:#11181c;font:16px/24px -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:600px;margin:0 auto;table-layout:fixed;overflow-wrap:break-word">
      <tr>
        <td class="accent" style="padding:0 4px 12px;color:#076583;font-size:18px;font-weight:700">Minutebook</td>
      </tr>
      <tr>
        <td class="card text" style="padding:20px;background:#ffffff;color:#11181c;border-left:3px solid #0a7ea4;border-radius:8px">
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td class="muted" style="padding:16px 4px;color:#5c656b;font-size:13px;line-height:18px">
          {% block footer %}{% endblock %}
        </td>
      </tr>
    </table>
  </div>
</body>
</html>
