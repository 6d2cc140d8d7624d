import type { Role } from '@ponleu/contract';
import type { IconName } from '@/components/ui/icon';
import type { en } from '@/locales/en';

export interface Destination {
  /** The screen's name in its navigator, which is also its path without the leading slash. */
  routeName: string;
  labelKey: keyof typeof en.navigation.destinations;
  icon: IconName;
  badgeCount?: number;
  /** The screens that this one lists. Its tab is selected on each of them. */
  children?: Destination[];
}

export interface NavigationBarProps {
  destinations: Destination[];
  selectedRouteName: string | undefined;
}

export const HOME_PATHS: Record<Role, string> = {
  borrower: '/home',
  officer: '/staff/queue',
  collector: '/staff/overdue',
};

export function listBorrowerTabs(unreadCount: number): Destination[] {
  return [
    { routeName: 'home', labelKey: 'home', icon: 'home' },
    { routeName: 'repay', labelKey: 'repay', icon: 'payments' },
    { routeName: 'history', labelKey: 'history', icon: 'history' },
    { routeName: 'inbox', labelKey: 'inbox', icon: 'mail', badgeCount: unreadCount },
    { routeName: 'settings', labelKey: 'settings', icon: 'settings' },
  ];
}

function createStaffDestination(labelKey: Destination['labelKey'], icon: IconName): Destination {
  return { routeName: `staff/${labelKey}`, labelKey, icon };
}

const OVERDUE = createStaffDestination('overdue', 'event-busy');
const SETTINGS = createStaffDestination('settings', 'settings');

const OFFICER_DAILY_DESTINATIONS = [
  createStaffDestination('queue', 'fact-check'),
  createStaffDestination('payouts', 'outbox'),
  createStaffDestination('payments', 'payments'),
  OVERDUE,
];

/** On a phone, these are listed on the More tab. */
export const OFFICER_MORE_DESTINATIONS = [
  createStaffDestination('search', 'person-search'),
  createStaffDestination('statements', 'account-balance'),
  createStaffDestination('receipts', 'receipt-long'),
  createStaffDestination('refunds', 'currency-exchange'),
  createStaffDestination('portfolio', 'insights'),
  createStaffDestination('books', 'menu-book'),
  createStaffDestination('tickets', 'support-agent'),
  createStaffDestination('holidays', 'event'),
  SETTINGS,
];

const MORE_TAB = {
  ...createStaffDestination('more', 'more-horiz'),
  children: OFFICER_MORE_DESTINATIONS,
};

export const OFFICER_TABS = [...OFFICER_DAILY_DESTINATIONS, MORE_TAB];
export const OFFICER_SIDEBAR = [...OFFICER_DAILY_DESTINATIONS, ...OFFICER_MORE_DESTINATIONS];
export const COLLECTOR_TABS = [OVERDUE, SETTINGS];
