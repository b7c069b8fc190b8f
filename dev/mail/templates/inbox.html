{% extends "layout.html" %} {% block content %}
<form>
	<input name="to" value="{{ to }}" aria-label="Recipient" placeholder="Filter by full address" />
	<button>Refresh</button>
</form>
<div class="card">
	{% for message in messages %}
	<a class="row" href="/messages/{{ message.index }}">
		<strong>{{ message.parse_content()["Subject"] }}</strong>
		<p class="muted">{{ message.recipient }} · {{ message.received_at.strftime("%X") }}</p>
	</a>
	{% else %}
	<p class="row">No mail yet. Sign up or approve a voter, then refresh.</p>
	{% endfor %}
</div>
<p class="muted">
	To try delivery problems, use an address at 451.example.org (deferred), 550.example.org (refused),
	bounce.example.org or full.example.org (accepted, then bounced), or delivered.example.org
	(accepted, then confirmed).
</p>
{% endblock %}
