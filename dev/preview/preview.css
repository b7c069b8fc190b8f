html {
	height: 100%;
	color-scheme: light dark;
	font-family: Roboto, sans-serif;
}

body {
	height: 100%;
	margin: 0;
	overflow: hidden;
}

#root {
	display: flex;
	flex-direction: column;
	height: 100%;
}

/* React Navigation names `system-ui` before Roboto in its inline styles. */
[style*='system-ui'] {
	font-family: Roboto, sans-serif !important;
}

/* A phone's scroll bars take no width. */
* {
	scrollbar-width: none;
}

@media (min-width: 600px) {
	html {
		display: grid;
		place-items: center;
		overflow: hidden;
		background: #30343a;
	}

	/* The transform makes the frame the containing block of modals, which have a fixed position. */
	body {
		width: 390px;
		height: min(844px, 100vh - 48px);
		border: 10px solid #000;
		border-radius: 36px;
		transform: translateZ(0);
	}
}

.sheet-backdrop {
	display: flex;
	flex: 1;
	align-items: flex-end;
	background: rgb(0 0 0 / 50%);
}

.sheet {
	display: grid;
	flex: 1;
	gap: 12px;
	padding: 20px 16px;
	border-radius: 16px 16px 0 0;
	background: Canvas;
	color: CanvasText;
	overflow-wrap: anywhere;
}

.sheet h2,
.sheet p {
	margin: 0;
}

.sheet-actions {
	display: flex;
	gap: 12px;
}

.sheet-actions button {
	flex: 1;
}

.scanner {
	display: grid;
	flex: 1;
	place-content: center stretch;
	gap: 8px;
	min-width: 0;
	margin: 0;
	padding: 16px;
	border: 0;
	background: #111;
	color: #fff;
	color-scheme: dark;
	font-size: 14px;
}

.scanner label {
	display: grid;
	gap: 4px;
}

.scanner input {
	width: 100%;
}

:is(.sheet, .scanner) :is(button, input:not([type='file'])) {
	box-sizing: border-box;
	min-height: 44px;
	padding: 0 12px;
	border: 1px solid GrayText;
	border-radius: 12px;
	font: inherit;
}

.pdf-view {
	flex: 1;
	width: 100%;
	border: 0;
}

.notification {
	position: fixed;
	inset: 8px 8px auto;
	z-index: 10000;
	padding: 12px 16px;
	border-radius: 16px;
	background: Canvas;
	box-shadow: 0 4px 16px rgb(0 0 0 / 40%);
	font-size: 14px;
	white-space: pre-line;
	pointer-events: none;
}

.notification::first-line {
	font-weight: 600;
}
