.verdict-card {
	padding: 0;
	overflow: hidden;
}

.verdict {
	--seal-symbol: var(--color-on-primary);

	display: flex;
	align-items: center;
	gap: var(--space-lg);
	padding: var(--space-lg) var(--space-xl);
	background: var(--tone-tint);
}

.verdict .seal {
	width: 64px;
	color: var(--tone);
}

.verdict h2 {
	color: var(--tone);
	font: var(--font-figure);
}

.verdict-detail {
	padding: var(--space-lg) var(--space-xl);
}

.verdict-detail + .verdict-detail {
	border-top: 1px solid var(--color-divider);
}

.holder {
	display: flex;
	align-items: center;
	gap: var(--space-md);
}

.seal-cards {
	display: grid;
	grid-template-columns: repeat(auto-fit, minmax(min(13rem, 100%), 1fr));
	gap: var(--space-md);
}

.seal-card {
	display: grid;
	grid-template: 'icon status' 'text text' 1fr 'hash hash' / auto 1fr;
	gap: var(--space-sm) var(--space-md);
}

.seal-card-text {
	grid-area: text;
}

.seal-card-status {
	display: flex;
	grid-area: status;
	align-items: center;
	justify-content: end;
	gap: 6px;
	color: var(--tone);
	font: var(--font-label);
}

.seal-card-hash {
	grid-area: hash;
	font: var(--font-supporting);
	color: var(--color-text-secondary);
}

.hash {
	font: var(--font-supporting);
	font-family: var(--font-family-mono);
	font-size: 0.8125rem;
}

.hash-segment {
	display: inline-block;
	white-space: pre;
}

.section-heading {
	margin-top: var(--space-md);
}

.section-heading h2 {
	font: var(--font-card-title);
}

.offices {
	columns: 20rem 2;
	column-gap: var(--space-md);
}

.offices > :only-child {
	column-span: all;
}

.offices > * {
	break-inside: avoid;
}

.offices > * + * {
	margin-top: var(--space-md);
}

.option-row {
	display: flex;
	align-items: center;
	gap: var(--space-md);
	padding-block: var(--space-xs);
}

.option-row-body {
	display: grid;
	flex: 1;
	gap: 6px;
}

.option-row-text {
	display: flex;
	align-items: baseline;
	justify-content: space-between;
	gap: var(--space-md);
}

.option-row-name {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 2px var(--space-sm);
}

.option-row-count {
	flex: none;
	font-variant-numeric: tabular-nums;
}

.option-row-emphasised .option-row-text {
	font-weight: 600;
}

.avatar {
	position: relative;
	display: grid;
	flex: none;
	place-items: center;
	width: 40px;
	height: 40px;
	overflow: hidden;
	border-radius: var(--radius-full);
	background: var(--tone-tint);
	color: var(--tone);
	font: var(--font-label);
}

.avatar img {
	position: absolute;
	width: 100%;
	height: 100%;
}

.labelled-divider {
	display: flex;
	align-items: center;
	gap: var(--space-sm);
	color: var(--color-text-secondary);
	font: var(--font-caption);
}

.labelled-divider::before,
.labelled-divider::after {
	flex: 1;
	border-top: 1px solid var(--color-divider);
	content: '';
}

.motion-text {
	font: var(--font-supporting);
	white-space: pre-line;
}

.facts {
	display: grid;
	gap: var(--space-sm);
	font: var(--font-supporting);
}

.facts > div {
	display: flex;
	flex-wrap: wrap;
	justify-content: space-between;
	gap: 0 var(--space-lg);
}

.facts dt {
	color: var(--color-text-secondary);
}

.inset {
	padding: var(--space-md);
	border-radius: var(--radius-inset);
	background: var(--color-inset);
}

.differences {
	width: 100%;
	border-collapse: collapse;
}

.differences :is(th, td) {
	padding: var(--space-sm) 0 var(--space-sm) var(--space-md);
	font-weight: 400;
	text-align: end;
}

.differences tr > :first-child {
	width: 100%;
	padding-left: 0;
	text-align: start;
}

.differences tr > :not(:first-child) {
	overflow-wrap: normal;
}

.differences tbody tr {
	border-top: 1px solid var(--color-divider);
}

.differences td {
	font: var(--font-card-title);
}

.wrong-value {
	color: var(--color-error);
}

@media (width < 30rem) {
	.verdict,
	.verdict-detail {
		padding-inline: var(--space-lg);
	}

	.verdict .seal {
		width: 48px;
	}

	.verdict h2 {
		font: var(--font-title);
	}

	.verdict p {
		font: var(--font-supporting);
	}

	.seal-card {
		grid-template: 'icon text status' 'hash hash hash' / auto 1fr auto;
	}

	/* The name takes a line of its own, because the column headings leave it no room. */
	.differences tr {
		display: grid;
		grid-template-columns: 1fr 1fr;
	}

	.differences tr > :first-child {
		grid-column: 1 / -1;
		padding-block: var(--space-xs) 0;
	}
}

@media (width < 23rem) {
	.verdict h2 {
		font: var(--font-card-title);
	}

	.seal-card {
		grid-template: 'text status' 'hash hash' / 1fr auto;
	}

	.seal-card .icon-tile {
		display: none;
	}
}
