{% extends "layout.html" %} {% block content %}
<div class="card row">
	<h1>{{ message.subject }}</h1>
	<p class="muted">From {{ message.from }}</p>
	<p class="muted">To {{ message.to }}</p>
	{% if message.replyTo %}
	<p class="muted">Reply to {{ message.replyTo }}</p>
	{% endif %}
</div>
<iframe
	class="card"
	title="Message"
	sandbox="allow-popups allow-popups-to-escape-sandbox"
	srcdoc="&lt;!doctype html&gt;&lt;base target=_blank&gt;{{ message.html }}"
></iframe>
<details class="card row">
	<summary>Plain text</summary>
	<pre>{{ message.text | urlize(target="_blank") }}</pre>
</details>
{% endblock %}
