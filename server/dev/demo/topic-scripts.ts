import { type ConversationScript, createMessage, DAY_MINUTES, HOUR_MINUTES } from './conversation-scripts.js';

export const topicScripts: ConversationScript[] = [
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Safety',
    description: 'Near misses, hazards and what we do about them.',
    people: ['lena'],
    messages: [
      createMessage(6 * DAY_MINUTES, 'lena', 'Lock out and tag before you reach into any machine.', {
        isPinned: true,
      }),
      createMessage(
        4 * DAY_MINUTES,
        'jonas',
        'Near miss at the door to bay 2: the forklift cannot see people coming.',
      ),
      createMessage(4 * DAY_MINUTES - 15, 'tomas', 'Same for me last week. A mirror would help.', {
        isReply: true,
      }),
      createMessage(
        4 * DAY_MINUTES - 90,
        'maya',
        'Mirror is ordered. Until then, please use the side door.',
        { isReply: true },
      ),
      createMessage(DAY_MINUTES, 'maya', 'The mirror is up.', { isReply: true }),
      createMessage(6 * HOUR_MINUTES, 'priya', 'Cut-resistant gloves in size 8 are back in the cabinet.'),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Shift handover',
    description: 'One post per shift: output, stops and open points.',
    people: ['lena'],
    unreadCount: 2,
    messages: [
      createMessage(
        3 * DAY_MINUTES,
        'lena',
        '3,860 parts. One stop of 25 minutes for a double sheet. Nothing open.',
      ),
      createMessage(
        2 * DAY_MINUTES,
        'lena',
        '3,990 parts. Press-07 oil runs warm after four hours, keep an eye on it.',
      ),
      createMessage(2 * DAY_MINUTES - 40, 'tomas', 'That is the cooler fan. The new one is on its way.', {
        isReply: true,
      }),
      createMessage(
        9 * HOUR_MINUTES,
        'jonas',
        '4,120 parts. The scrap bin is almost full, and the next coil is in bay 1.',
      ),
      createMessage(8 * HOUR_MINUTES, 'lena', 'The bin has been collected.', { isReply: true }),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Ideas',
    description: 'Anything that would make the work easier.',
    people: ['maya'],
    messages: [
      createMessage(
        5 * DAY_MINUTES,
        'tomas',
        'A shadow board for the die change tools would save us ten minutes each time.',
      ),
      createMessage(5 * DAY_MINUTES - 25, 'jonas', 'Yes! The 24 mm wrench is never there.', {
        isReply: true,
      }),
      createMessage(3 * DAY_MINUTES, 'maya', 'Approved. Send me the list of tools.', { isReply: true }),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Customer audit',
    description: 'Preparation and findings.',
    people: ['maya'],
    isArchived: true,
    messages: [
      createMessage(7 * DAY_MINUTES, 'maya', 'Please clear the walkways and check the labels on all boxes.'),
      createMessage(6 * DAY_MINUTES, 'priya', 'Passed, with no findings.'),
    ],
  },
  {
    ecosystem: 'paintShop',
    kind: 'topic',
    title: 'Surface defects',
    description: 'What we found, and what cured it.',
    people: ['henrik'],
    unreadCount: 1,
    messages: [
      createMessage(2 * DAY_MINUTES, 'priya', 'Orange peel on rack 12. The booth was at 17 °C.'),
      createMessage(5 * HOUR_MINUTES, 'aylin', 'No trouble since we preheat for 20 minutes.', {
        isReply: true,
      }),
    ],
  },
];
