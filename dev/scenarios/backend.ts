/** The addresses of a running API and of the inbox that receives its mail. */
export interface Backend {
	serverUrl: string;
	inboxUrl: string;
}
