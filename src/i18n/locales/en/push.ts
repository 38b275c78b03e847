export const push = {
  channels: {
    critical_alarms: 'Critical alarms',
    warning_alarms: 'Warnings',
    messages: 'Messages and tasks',
  },
  problems: {
    permissionDenied: 'Notifications are off. You will miss alarms while the app is closed.',
    serverWithoutPush: 'This server sends no notifications. Alarms arrive only while the app is open.',
    tokenUnavailable: 'This phone could not sign up for notifications. Keep the app open to get alarms.',
  },
  openSettings: 'Turn on',
  settings: {
    heading: 'Notifications',
    critical: { title: 'Critical alarms', subtitle: 'Cannot be turned off' },
    warning: { title: 'Warnings', subtitle: 'Also when the app is closed' },
    info: { title: 'Info alarms', subtitle: 'A banner while the app is open' },
    messages: { title: 'Messages and tasks', subtitle: 'Mentions, direct chats and tasks for you' },
  },
  testAlarm: { send: 'Send me a test alarm', sent: 'The test alarm is on its way.' },
  errors: {
    push_unavailable: 'This server sends no notifications. Ask your admin to set them up.',
    device_not_registered: 'Notifications are not on for this phone yet.',
  },
};
