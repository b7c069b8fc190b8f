.icon {
	flex: none;
	width: 1em;
	height: 1em;
	overflow: visible;
	fill: currentColor;
}

.icon-disc,
.icon-tile {
	display: grid;
	flex: none;
	place-items: center;
	width: 48px;
	height: 48px;
	border-radius: var(--radius-full);
	background: var(--tone-tint);
	color: var(--tone);
	font-size: 20px;
}

.icon-tile {
	width: 36px;
	height: 36px;
	border-radius: var(--radius-inset);
	font-size: 16px;
}

.seal {
	flex: none;
	fill: currentColor;
}

.seal-stroke {
	fill: none;
	stroke: var(--seal-symbol);
	stroke-linecap: round;
	stroke-linejoin: round;
}

.seal-fill {
	fill: var(--seal-symbol);
}

.introduction {
	display: flex;
	align-items: center;
	gap: var(--space-lg);
}

@media (width < 23rem) {
	.introduction {
		flex-direction: column;
		align-items: start;
		gap: var(--space-md);
	}
}

.button {
	display: flex;
	align-items: center;
	justify-content: center;
	gap: var(--space-sm);
	min-height: var(--size-control);
	padding: var(--space-sm) var(--space-md);
	border: 1.5px solid transparent;
	border-radius: var(--radius-full);
	color: var(--color-primary);
	font: var(--font-row-title);
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}

.button:hover {
	filter: brightness(0.96);
}

.button:active {
	opacity: 0.8;
}

.button-primary {
	background: var(--color-primary);
	color: var(--color-on-primary);
}

.button-outline {
	border-color: var(--color-primary);
	background: var(--color-card);
}

.button-tinted {
	background: var(--color-primary-tint);
}

.spinner {
	flex: none;
	width: 1em;
	height: 1em;
	border: 0.14em solid currentColor;
	border-right-color: transparent;
	border-radius: var(--radius-full);
	animation: rotate 0.8s linear infinite;
}

@keyframes rotate {
	to {
		rotate: 1turn;
	}
}

.skeleton {
	height: var(--size-control);
	border-radius: var(--radius-card);
	background: var(--color-track);
}

.notice {
	display: flex;
	gap: var(--space-sm);
	padding: var(--space-md);
	border-radius: var(--radius-inset);
	background: var(--tone-tint);
	font: var(--font-supporting);
}

.notice .icon {
	margin-top: 0.2em;
	color: var(--tone);
}

.badge {
	display: inline-flex;
	align-items: center;
	gap: var(--space-xs);
	padding: 3px 10px;
	border-radius: var(--radius-full);
	background: var(--tone-tint);
	color: var(--tone);
	font: var(--font-badge);
}

.field {
	display: grid;
	gap: var(--space-xs);
}

.field label {
	font: var(--font-label);
}

.field input {
	width: 100%;
	min-height: var(--size-control);
	padding-inline: var(--space-md);
	border: 1px solid var(--color-outline);
	border-radius: var(--radius-card);
	background: var(--color-card);
	color: inherit;
	font-size: 1rem;
}

.field input[aria-invalid='true'] {
	border: 2px solid var(--color-error);
}

.field-error {
	color: var(--color-error);
	font: var(--font-supporting);
}

.choice {
	display: flex;
	align-items: center;
	gap: var(--space-md);
	min-height: var(--size-control);
	padding: var(--space-md) var(--space-lg);
	border: 1px solid var(--color-outline);
	border-radius: var(--radius-card);
	cursor: pointer;
}

.choice:has(:checked) {
	border-color: var(--color-primary);
	background: var(--color-primary-tint);
}

.choice input {
	flex: none;
	width: 20px;
	height: 20px;
	margin: 0;
	accent-color: var(--color-primary);
}

/* An empty live region must stay in the accessibility tree, without taking a gap. */
.live-region:empty {
	position: absolute;
}

.credential {
	padding: var(--space-lg) var(--space-sm);
	border-radius: var(--radius-inset);
	background: var(--color-inset);
	font: var(--font-title);
	font-family: var(--font-family-mono);
	text-align: center;
	user-select: all;
}

.qr-code {
	width: 11rem;
	height: 11rem;
	border-radius: var(--radius-inset);
}

.bar {
	height: 8px;
	overflow: hidden;
	border-radius: var(--radius-full);
	background: var(--color-track);
}

.bar > span {
	display: block;
	height: 100%;
	border-radius: inherit;
	background: var(--tone);
	transition: width 0.2s;
}

.bar[data-tone='neutral'] > span {
	background: var(--color-outline);
}
