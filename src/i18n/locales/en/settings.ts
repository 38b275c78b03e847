export const settings = {
  sections: { phone: 'This phone', serverAdmin: 'Server admin', about: 'About' },
  name: {
    title: 'Change name',
    label: 'Display name',
    hint: 'Your colleagues see this name in all your ecosystems.',
    required: 'Enter your name.',
  },
  language: { title: 'Language', hint: 'For the app and your notifications.', system: 'Same as phone' },
  theme: { title: 'Theme', system: 'Same as phone', light: 'Light', dark: 'Dark' },
  password: {
    title: 'Change password',
    current: 'Current password',
    new: 'New password',
    notice: 'You stay signed in here and are signed out on all other devices.',
    submit: 'Save password',
    changed: 'Your password was changed.',
  },
  devices: {
    title: 'Signed-in devices',
    others: 'Other devices',
    noOthers: 'You are signed in nowhere else',
    unnamed: 'Unknown device',
    signedIn: 'Signed in {{time}}',
    lastUsed: 'Last used {{time}}',
    signOut: 'Sign out {{name}}',
    question: 'Sign out {{name}}?',
    message: 'Alarms stop on that device at once. Your chats are removed from it when it next connects.',
    hint: 'A device that is not used for 30 days is signed out. If you do not recognize one, change your password.',
  },
  reset: {
    title: 'Reset someone’s password',
    notice:
      'The person is signed out on every phone and gets no alarms until they choose a new password with the code you receive next.',
  },
  about: { server: 'Server', serverVersion: 'Server version', appVersion: 'App version' },
  errors: { password_incorrect: 'This is not your current password.' },
};
