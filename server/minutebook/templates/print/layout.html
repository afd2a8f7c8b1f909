{# The layout of printed pages. It loads nothing from the network. #}
<!doctype html>
<html lang="{{ get_language() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
  <style>
    @page {
      margin: 20mm 20mm 22mm;
      @bottom-left { content: "{{ footer_title }}"; width: 85%; font: 8.5pt Helvetica, Arial, sans-serif; color: #5c656b; }
      @bottom-right { content: counter(page) " / " counter(pages); font: 8.5pt Helvetica, Arial, sans-serif; color: #5c656b; }
    }
    body { margin: 0; background: #ffffff; color: #11181c; font: 10.5pt/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
    header { margin-bottom: 12pt; padding-bottom: 8pt; border-bottom: 1.5pt solid #0a7ea4; }
    h1, h2 { font-family: Georgia, "Times New Roman", serif; break-after: avoid; break-inside: avoid; }
    h1 { margin: 2pt 0 4pt; font-size: 22pt; line-height: 1.2; }
    h2 { margin: 16pt 0 5pt; font-size: 13pt; line-height: 1.25; }
    p { margin: 0 0 6pt; orphans: 2; widows: 2; }
    p, td { white-space: pre-line; }
    table { width: 100%; margin-bottom: 6pt; border-collapse: collapse; table-layout: fixed; }
    thead { display: table-header-group; break-after: avoid; }
    tr { break-inside: avoid; }
    th, td { padding: 4pt 8pt 4pt 0; border-bottom: 0.5pt solid #d9d7d0; text-align: left; vertical-align: top; }
    thead th { border-bottom: 1pt solid #5c656b; }
    .overline, thead th { color: #5c656b; font-size: 8.5pt; font-weight: 600; letter-spacing: 0.6pt; text-transform: uppercase; }
    .overline, .details { margin: 0; }
    .details, .muted { color: #5c656b; }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <main>
    {% block content %}{% endblock %}
  </main>
</body>
</html>
