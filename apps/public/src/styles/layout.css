.page {
	--column-width: 34rem;
	--header-overlap: 40px;

	padding-bottom: var(--space-xxl);
}

.page-wide {
	--column-width: 48rem;
}

.page-column {
	max-width: var(--column-width);
	margin-inline: auto;
	padding-inline: var(--space-lg);
}

main.page-column {
	margin-top: calc(-1 * var(--header-overlap));
}

.page-header {
	padding-block: var(--space-md) calc(var(--header-overlap) + var(--space-lg));
	border-radius: 0 0 var(--radius-header) var(--radius-header);
	background: var(--color-header);
	color: var(--color-on-header);
}

.page-header :focus-visible {
	outline-color: var(--color-on-header);
}

.page-header h1 {
	font: var(--font-figure);
}

.page-toolbar {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	justify-content: space-between;
	gap: var(--space-sm);
	margin-bottom: var(--space-lg);
}

.page-eyebrow {
	color: var(--color-on-header-secondary);
}

.page-footnote {
	padding-top: var(--space-xs);
	text-align: center;
}

.brand {
	--seal-symbol: var(--color-header);

	display: flex;
	align-items: center;
	gap: var(--space-sm);
	min-height: var(--size-touch-target);
	color: inherit;
	font: var(--font-card-title);
	text-decoration: none;
}

.brand .seal {
	width: 32px;
}

.language-picker {
	position: relative;
	display: flex;
	align-items: center;
	font: var(--font-label);
}

.language-picker select {
	min-height: var(--size-touch-target);
	padding-inline: 2.6em 2.4em;
	border: 0;
	border-radius: var(--radius-full);
	appearance: none;
	field-sizing: content;
	background: var(--color-header-inset);
	color: inherit;
	font: inherit;
	cursor: pointer;
}

.language-picker .icon {
	position: absolute;
	left: 1em;
	pointer-events: none;
}

.language-picker .icon:last-child {
	right: 1em;
	left: auto;
	width: 0.8em;
}

.stack,
.stack-loose {
	display: flex;
	flex-direction: column;
	gap: var(--space-md);
}

.stack-loose {
	gap: var(--space-lg);
}

.card {
	padding: var(--space-lg);
	border: 1px solid var(--color-card-border);
	border-radius: var(--radius-card);
	background: var(--color-card);
}

.heading-row {
	display: flex;
	flex-wrap: wrap;
	align-items: baseline;
	justify-content: space-between;
	gap: var(--space-xs) var(--space-md);
}

.button-row {
	display: flex;
	flex-wrap: wrap;
	gap: var(--space-md);
}

.button-row > * {
	flex: 1 1 14rem;
}

.qr-card {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	justify-content: center;
	gap: var(--space-lg);
}

.qr-card > :first-child {
	flex: 1 1 14rem;
}

@media (pointer: coarse), (width < 30rem) {
	.computer-only {
		display: none;
	}
}

@media (width < 23rem) {
	.language-picker select {
		padding-right: 1em;
	}

	.language-picker .icon:last-child {
		display: none;
	}
}

@media (width < 30rem) {
	.page-header h1 {
		font: var(--font-title);
	}
}
