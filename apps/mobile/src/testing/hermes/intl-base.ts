// The command-line VM has no Intl. The phone's Hermes has Intl.NumberFormat, with which the
// DateTimeFormat polyfill pads its fields.
class NumberFormat {
	private readonly digitCount: number;

	constructor(_locale?: string, options: Intl.NumberFormatOptions = {}) {
		this.digitCount = options.minimumIntegerDigits ?? 1;
	}

	// An accessor, as in ECMA-402 and Hermes: the polyfill reads its property descriptor.
	get format(): (value: number) => string {
		return (value) => String(value).padStart(this.digitCount, '0');
	}
}

Object.assign(globalThis, { Intl: { NumberFormat } });
