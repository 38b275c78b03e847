export const en = {
  stopWords:
    'a an the is are was it this that of in on at to for do does you your me my we i how what which please tell show now there',
  on: 'on',
  off: 'off',
  value: (label: string, value: string) => `${label} is **${value}**`,
  unknownValue: (label: string) => `${label} is unknown: the machine is not reporting it.`,
  overLimit: (difference: string) => `${difference} over its limit`,
  underLimit: (difference: string) => `${difference} under its limit`,
  and: 'and',
  rising: 'rising',
  falling: 'falling',
  trend: (minutes: number, min: string, max: string) => `Last ${minutes} min: lowest ${min}, highest ${max}.`,
  allReadingsLive: 'Here are the live readings.',
  machineSilent: 'The machine is not answering, so I have no current readings.',
  unsure: 'I am not sure what you mean. I can tell you about:',
  help: 'Ask me in your own words about:',
  unknownCommand: 'I do not know that command. Try /help.',
  commands: {
    status: 'Show the live readings',
    trend: 'Sum up the last hour',
    trendUsage: 'reading',
    help: 'List what I can tell you',
  },
  writeFailures: {
    notListed: 'This action is not set up on the machine. Nothing was changed.',
    notPermitted: 'Your role may not use this action. Nothing was changed.',
    invalidValue: 'The machine does not accept this value. Nothing was changed.',
    notConnected: 'The machine is not answering. Nothing was changed.',
    expired: 'The request arrived too late. Nothing was changed.',
    rejectedByMachine: 'The machine refused the change. Nothing was changed.',
    unconfirmed: 'The machine did not confirm. It may have run – check the machine.',
  },
};

export type Texts = typeof en;
