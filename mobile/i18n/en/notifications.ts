export const notifications = {
  channel: 'Reminders and messages',
  due: 'Due {{time}}',
  off: 'Notifications are off',
  offHint: 'You may miss a reminder.',
  turnOn: 'Turn on',
  exact: 'Reminders come late? Allow exact alarms',
  empty: 'No notifications',
  emptyHint: 'Work given to you, discount approvals and urgent cases arrive here.',
  unread: '{{count}} unread',
  moreUnread: '{{count}} more unread',
  markRead: 'Mark as read',
  markAllRead: 'Mark all as read',
} as const;
