import path from 'node:path';

export const DATABASE_URL =
	process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/tallyseal_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export interface StackPorts {
	api: number;
	smtp: number;
	inbox: number;
	preview: number;
}

export interface StackConfig {
	ports: StackPorts;
	databaseUrl: string;
	redisKeyPrefix: string;
	/** Holds the built pages and beat's schedule. */
	stateDirectory: string;
}

export function getLocalUrl(port: number): string {
	return `http://127.0.0.1:${port}`;
}

/** Returns the environment of every process of a local stack. These secrets protect nothing. */
export function createEnvironment({
	ports,
	databaseUrl,
	redisKeyPrefix,
	stateDirectory,
}: StackConfig): Record<string, string> {
	return {
		DATABASE_URL: databaseUrl,
		REDIS_URL,
		REDIS_KEY_PREFIX: redisKeyPrefix,
		SESSION_SECRET: 'development-session-secret-0123456789',
		CREDENTIAL_SECRET: 'development-credential-secret-0123456789',
		ELECTION_KEY_SECRET: 'development-election-key-secret-0123456789',
		DELIVERY_REPORT_SECRET: 'development-delivery-report-secret-0123456789',
		PUBLIC_URL: getLocalUrl(ports.api),
		PUBLIC_PAGES_DIRECTORY: path.join(stateDirectory, 'pages'),
		APP_LINK_URL: getLocalUrl(ports.preview),
		CORS_ORIGINS: JSON.stringify([getLocalUrl(ports.preview), `http://localhost:${ports.preview}`]),
		SMTP_HOST: '127.0.0.1',
		SMTP_PORT: String(ports.smtp),
		SMTP_SECURITY: 'none',
		MAIL_FROM: 'elections@example.org',
		MAIL_RATE_PER_SECOND: '1000',
		SCHEDULER_INTERVAL_SECONDS: '1',
		// The seed and all tests come from 127.0.0.1.
		IP_RATE_LIMIT_FACTOR: '10000',
		INBOX_PORT: String(ports.inbox),
		VITE_SERVER_URL: getLocalUrl(ports.api),
	};
}
