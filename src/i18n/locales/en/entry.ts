export const entry = {
  fields: {
    server: 'Server',
    userId: 'User ID',
    password: 'Password',
    inviteCode: 'Invite code',
    displayName: 'Your name (optional)',
    newPassword: 'Choose a password',
  },
  validation: {
    serverAddress: {
      empty: 'Enter your server’s address.',
      insecure: 'The address must start with https://',
      malformed: 'Enter an address like https://plant.example.com',
    },
    userIdRequired: 'Enter your user ID or e-mail address.',
    passwordRequired: 'Enter your password.',
    inviteCodeRequired: 'Enter the code that your admin gave you.',
    passwordLength: 'Use at least {{minimum}} characters.',
    ecosystemNameLength: 'Use {{minimum}} to {{maximum}} characters.',
  },
  signIn: {
    tagline: 'Your people and your machines,\nin one conversation.',
    submit: 'Sign in',
    useInviteCode: 'I have an invite code',
    failedHint: 'Check your user ID and password.',
    unreachableHint: 'Check the address and your network.',
    certificateHint:
      "This phone does not trust the server's certificate. If it is a company certificate, ask your admin to install it.",
    wrongServerHint: 'No Shiftwire server answers at this address. Check it with your admin.',
    expired: 'You were signed out',
    expiredHint: 'Sign in again. Your unsent messages and answers are kept.',
  },
  invite: {
    title: 'Use your invite code',
    introduction: 'Enter the user ID and the code from your admin, then choose your own password.',
    submit: 'Activate account',
    failedHint:
      'Check the user ID and the code. A code works once, for 72 hours; your admin can issue a new one.',
  },
  ecosystems: {
    title: 'Ecosystems',
    subtitle: 'Choose where you are working.',
    empty: 'No ecosystems yet – ask an admin for an invite, or create one',
    create: 'New ecosystem',
    createHint:
      'An ecosystem is a plant, line or team with its own people, machines and alarms. You become its admin.',
    name: 'Name',
    unreadCount_one: '{{count}} unread message',
    unreadCount_other: '{{count}} unread messages',
    criticalCount_one: '{{count}} critical alarm',
    criticalCount_other: '{{count}} critical alarms',
    removed: 'You are no longer a member of that ecosystem.',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Alarms stop on this phone, and your chats and drafts are removed from it. Unsent messages and answers are kept and go out at your next sign-in here.',
    confirm: 'Sign out',
    unsentMessages_one: '{{count}} message has not been sent yet.',
    unsentMessages_other: '{{count}} messages have not been sent yet.',
    unsentRuns_one: 'The answers of {{count}} task have not been sent yet.',
    unsentRuns_other: 'The answers of {{count}} tasks have not been sent yet.',
  },
  errors: {
    sign_in_failed: 'Sign-in failed',
    invite_code_invalid: 'This code does not work',
  },
};
