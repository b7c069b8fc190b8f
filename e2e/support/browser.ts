import type { LaunchOptions } from '@playwright/test';
import which from 'which';

export const LAUNCH_OPTIONS: LaunchOptions = {
	executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
	args: ['--disable-gpu', '--disable-quic'],
};

export const PHONE_VIEWPORT = { width: 390, height: 844 };
