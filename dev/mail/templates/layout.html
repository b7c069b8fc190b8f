<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Tallyseal development inbox</title>
		<style>
			:root {
				color-scheme: light dark;
				--line: rgba(128, 128, 128, 0.22);
				--muted: light-dark(#5f6368, #9a9a9a);
			}
			* {
				box-sizing: border-box;
			}
			body {
				margin: 0;
				font:
					16px/1.5 system-ui,
					sans-serif;
				background: light-dark(#f5f6f8, #0d0d0d);
			}
			header {
				padding: 16px;
				border-radius: 0 0 24px 24px;
				background: light-dark(#1769c9, #123d6e);
				text-align: center;
			}
			header a {
				color: #fff;
				font-weight: 600;
				text-decoration: none;
			}
			main {
				display: grid;
				gap: 12px;
				max-width: 760px;
				margin: 0 auto;
				padding: 16px;
			}
			h1,
			p {
				margin: 0;
			}
			h1 {
				font-size: 20px;
			}
			form {
				display: flex;
				gap: 8px;
			}
			input,
			button {
				height: 44px;
				padding: 0 16px;
				border: 1px solid #80868b;
				border-radius: 12px;
				font: inherit;
			}
			input {
				flex: 1;
				min-width: 0;
			}
			iframe {
				width: 100%;
				height: 75vh;
			}
			pre {
				white-space: pre-wrap;
				overflow-wrap: anywhere;
			}
			.card {
				border: 1px solid var(--line);
				border-radius: 12px;
				background: light-dark(#fff, #1e1e1e);
				overflow: hidden;
			}
			.row {
				display: block;
				padding: 12px 16px;
				color: inherit;
				text-decoration: none;
			}
			.row + .row {
				border-top: 1px solid var(--line);
			}
			a.row:hover {
				background: light-dark(#e8f1fc, #14304a);
			}
			.muted {
				color: var(--muted);
				font-size: 14px;
			}
		</style>
	</head>
	<body>
		<header><a href="/">Tallyseal development inbox</a></header>
		<main>{% block content %}{% endblock %}</main>
	</body>
</html>
