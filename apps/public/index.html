<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="robots" content="noindex" />
		<link rel="icon" type="image/svg+xml" href="/src/favicon.svg" />
		<title>Tallyseal</title>
		<script type="module" src="/src/main.tsx"></script>
	</head>
	<body>
		<div id="root"></div>
		<noscript>Tallyseal needs JavaScript, because your browser does the checking itself.</noscript>
	</body>
</html>
