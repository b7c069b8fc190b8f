import type { RouteTable } from '../../navigation/route-table';
import { DeliveryMonitorScreen } from './DeliveryMonitorScreen';
import { MailSettingsScreen } from './MailSettingsScreen';
import { NewReminderScreen } from './NewReminderScreen';
import { RemindersScreen } from './RemindersScreen';

export type DeliveriesParamList = {
	DeliveryMonitor: { electionId: string; search?: string };
	MailSettings: { electionId: string };
	Reminders: { electionId: string };
	NewReminder: { electionId: string };
};

export const deliveriesRoutes: RouteTable<DeliveriesParamList> = {
	DeliveryMonitor: { component: DeliveryMonitorScreen, access: 'signedIn' },
	MailSettings: { component: MailSettingsScreen, access: 'signedIn' },
	Reminders: { component: RemindersScreen, access: 'signedIn' },
	NewReminder: { component: NewReminderScreen, access: 'signedIn' },
};
