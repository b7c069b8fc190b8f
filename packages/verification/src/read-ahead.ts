import type { RecordHeader, RecordPageType, RecordSource } from '@tallyseal/protocol';

/** `header` is unvalidated here, so the result is only a hint. */
function getPageCount(header: unknown, type: RecordPageType): number {
	const closing = (header as Partial<RecordHeader> | null | undefined)?.closing;
	return (type === 'roll' ? closing?.rollPageCount : closing?.ballotPageCount) ?? 0;
}

/**
 * Requests the next page of a series while the caller checks the current one, which hides the
 * network's latency. It holds at most one page per series.
 */
export function addReadAhead(source: RecordSource): RecordSource {
	const nextPages = new Map<RecordPageType, { pageIndex: number; page: Promise<unknown> }>();
	let header: unknown;
	return {
		async readHeader() {
			header = await source.readHeader();
			return header;
		},
		readPage(type, pageIndex) {
			const prefetched = nextPages.get(type);
			nextPages.delete(type);
			const page =
				prefetched?.pageIndex === pageIndex ? prefetched.page : source.readPage(type, pageIndex);
			if (pageIndex + 1 < getPageCount(header, type)) {
				const nextPage = source.readPage(type, pageIndex + 1);
				// A failure is reported when that page is read; until then it is not unhandled.
				nextPage.catch(() => undefined);
				nextPages.set(type, { pageIndex: pageIndex + 1, page: nextPage });
			}
			return page;
		},
	};
}
