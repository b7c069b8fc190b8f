*,
*::before,
*::after {
	box-sizing: border-box;
}

body {
	margin: 0;
	background: var(--color-background);
	color: var(--color-text);
	font: var(--font-body);
	overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
dl,
dd,
ol,
ul {
	margin: 0;
	padding: 0;
}

h2,
h3 {
	font: var(--font-row-title);
}

ol,
ul {
	list-style: none;
}

strong {
	font-weight: 600;
}

:focus-visible {
	outline: 3px solid var(--color-primary);
	outline-offset: 2px;
}

/* An element with data-tone gives its descendants these two colours. */
[data-tone='neutral'] {
	--tone: var(--color-text-secondary);
	--tone-tint: var(--color-inset);
}

[data-tone='primary'] {
	--tone: var(--color-primary);
	--tone-tint: var(--color-primary-tint);
}

[data-tone='success'] {
	--tone: var(--color-success);
	--tone-tint: var(--color-success-tint);
}

[data-tone='warning'] {
	--tone: var(--color-warning);
	--tone-tint: var(--color-warning-tint);
}

[data-tone='error'] {
	--tone: var(--color-error);
	--tone-tint: var(--color-error-tint);
}

.hint {
	color: var(--color-text-secondary);
	font: var(--font-supporting);
}

.monospace {
	font-family: var(--font-family-mono);
}

.visually-hidden {
	position: absolute;
	width: 1px;
	height: 1px;
	overflow: hidden;
	clip-path: inset(50%);
	white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
	* {
		animation: none !important;
		transition: none !important;
	}
}
