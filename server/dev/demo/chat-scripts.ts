import { type ConversationScript, createMessage, DAY_MINUTES, HOUR_MINUTES } from './conversation-scripts.js';

export const chatScripts: ConversationScript[] = [
  {
    ecosystem: 'line3',
    kind: 'chat',
    title: 'Early shift',
    description: 'Who is where, and what runs next.',
    people: ['lena', 'maya', 'jonas', 'priya', 'tomas'],
    hasPressBot: true,
    unreadCount: 2,
    messages: [
      createMessage(
        6 * DAY_MINUTES,
        'lena',
        'Order 4468 is first today: 1,800 brackets, then the die change.',
      ),
      createMessage(6 * DAY_MINUTES - 12, 'jonas', 'Coil is loaded, starting now.'),
      createMessage(3 * DAY_MINUTES, 'tomas', 'Forklift 2 is charging. Take the one from bay 4.'),
      createMessage(DAY_MINUTES, 'lena', '4,120 good parts and no stop. Thanks, everyone!'),
      createMessage(3 * HOUR_MINUTES, 'lena', '@Jonas Weber please change to die 14 after this coil.'),
      createMessage(172, 'jonas', 'Will do. I need a second pair of hands.', { isReply: true }),
      createMessage(168, 'tomas', 'I will be there in ten minutes.'),
      createMessage(24, 'priya', 'Put the first five parts on my table, please.'),
      createMessage(17, 'jonas', 'Die change is done, running again at 22 strokes.'),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'chat',
    title: 'Maintenance team',
    people: ['maya', 'lena', 'tomas'],
    messages: [
      createMessage(5 * DAY_MINUTES, 'tomas', 'The oil cooler fan on Press-07 is getting loud.'),
      createMessage(5 * DAY_MINUTES - 9, 'maya', 'Bearing, most likely. I have ordered a new fan.'),
      createMessage(2 * DAY_MINUTES, 'lena', 'Light curtain on Conveyor 2 is realigned and tested.'),
      createMessage(4 * HOUR_MINUTES, 'tomas', 'The fan is here. Shelf C3.'),
      createMessage(55, 'tomas', 'What does the accumulator gauge show?'),
      createMessage(49, 'maya', '', { hasPhoto: true }),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'chat',
    people: ['maya', 'lena'],
    messages: [
      createMessage(DAY_MINUTES, 'maya', 'Oven zone 2 tripped its breaker twice. Can you have a look?'),
      createMessage(DAY_MINUTES - 6, 'lena', 'Which heater group?'),
      createMessage(DAY_MINUTES - 8, 'maya', 'The lower one. It is locked out, my tag is on it.'),
      createMessage(DAY_MINUTES - 11, 'lena', 'Thanks, I will take it from here'),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'chat',
    title: 'Quality',
    people: ['priya', 'maya', 'lena', 'jonas'],
    messages: [
      createMessage(
        4 * DAY_MINUTES,
        'priya',
        'Burr on the left edge of batch 4466. I have put two boxes on hold.',
      ),
      createMessage(4 * DAY_MINUTES - 20, 'jonas', 'The punch was chipped. It is replaced.', {
        isReply: true,
      }),
      createMessage(2 * DAY_MINUTES, 'priya', 'First-off parts are within tolerance'),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'chat',
    people: ['jonas', 'lena'],
    unreadCount: 1,
    messages: [
      createMessage(5 * HOUR_MINUTES, 'jonas', 'Can I swap Thursday with Tomás?'),
      createMessage(4 * HOUR_MINUTES, 'lena', 'Fine by me. I will change the plan.'),
    ],
  },
  {
    ecosystem: 'paintShop',
    kind: 'chat',
    title: 'Booth 1',
    people: ['henrik', 'maya', 'priya', 'aylin'],
    unreadCount: 3,
    messages: [
      createMessage(2 * DAY_MINUTES, 'henrik', 'Color change to RAL 7016 after this rack.'),
      createMessage(95, 'aylin', 'Gun 2 is spitting again.'),
      createMessage(88, 'priya', 'I see it on the last three panels too.'),
      createMessage(70, 'aylin', 'Nozzle cleaned, the test panel looks good.'),
    ],
  },
  {
    ecosystem: 'utilities',
    kind: 'chat',
    title: 'On call',
    people: ['henrik', 'maya', 'lena', 'tomas'],
    messages: [
      createMessage(3 * DAY_MINUTES, 'henrik', 'Lena is on call this week, Tomás next week.'),
      createMessage(3 * DAY_MINUTES - 30, 'lena', 'I have the phone and the key to the boiler house.'),
    ],
  },
];
