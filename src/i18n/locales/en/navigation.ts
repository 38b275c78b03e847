export const navigation = {
  tabs: { Chats: 'Chats', Topics: 'Topics', Tasks: 'Tasks', Alarms: 'Alarms' },
  tabWithCount: '{{name}}, {{total}}',
  openMenu: 'Open menu',
  closeMenu: 'Close menu',
  switchEcosystem: 'Switch ecosystem',
  settings: 'Settings',
  adminHeading: 'Admin',
  drawer: {
    inbox: 'Inbox',
    alarmReport: 'Alarm report',
    members: 'Members',
    bots: 'Bots',
    workflowTemplates: 'Workflow templates',
    cardTemplates: 'Card templates',
    ecosystemSettings: 'Ecosystem settings',
  },
  connection: {
    reconnecting: 'Reconnecting…',
    offline: 'Offline',
    offlineSince: 'Offline · last updated {{time}}',
  },
  discard: {
    title: 'Discard changes?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your unsent messages and answers are safe.',
  },
};
