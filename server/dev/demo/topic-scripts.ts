import { type ConversationScript, createMessage, createReply } from './conversation-scripts.js';
import { getRecentTime, getShiftTime } from './shift-clock.js';

/** The shift lead's post, ten minutes before the end of the shift. */
function createHandover(daysAgo: number, ...lines: string[]) {
  return createMessage(getShiftTime(daysAgo, 470), 'lena', lines.join('\n'));
}

export const topicScripts: ConversationScript[] = [
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Safety',
    description: 'Near misses, hazards and what we do about them.',
    people: ['lena'],
    messages: [
      createMessage(getShiftTime(7, 20), 'lena', 'Lock out and tag before you reach into any machine.', {
        isPinned: true,
      }),
      createMessage(getShiftTime(5, 310), 'jonas', 'Near miss at bay 2: the forklift cannot see the door.'),
      createReply(getShiftTime(5, 325), 'tomas', 'Same for me last week. A mirror would help.'),
      createReply(getShiftTime(5, 400), 'maya', 'Mirror is ordered. Until then, use the side door.'),
      createReply(getShiftTime(1, 260), 'maya', 'The mirror is up.'),
      createMessage(getRecentTime(28), 'priya', 'Cut-resistant gloves in size 8 are back in the cabinet.'),
    ],
  },
  {
    ecosystem: 'line3',
    kind: 'topic',
    title: 'Shift handover',
    description: 'One post per shift: output, stops and open points.',
    people: ['lena'],
    messages: [
      createHandover(6, '12,310 parts of order 4468.', 'Oven zone 2 overshot once. Nothing open.'),
      createHandover(5, '12,080 parts, 4468 is complete.', 'Open: the oil cooler fan on Press-07 is loud.'),
      createHandover(4, '11,540 parts of order 4469.', 'Stops for a chipped punch and a burst air hose.'),
      createHandover(3, '10,990 parts.', 'Press-07 overheated three times. Run it at 18 strokes for now.'),
      createReply(getShiftTime(3, 476), 'tomas', 'I will open the filter tomorrow.'),
      createHandover(2, '11,020 parts of order 4470, on die 14.', 'Oil filter changed, full speed again.'),
      createHandover(
        1,
        '12,940 parts, one short stop.',
        'Open: the cooler fan still stalls. If the oil gets hot, set the speed to 18.',
        'The next coil is in bay 1.',
      ),
      createReply(getShiftTime(1, 474), 'jonas', 'The scrap bin under the die is almost full, too.'),
      createReply(getRecentTime(14), 'lena', 'It still is. I have made it a task.'),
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
        getShiftTime(6, 200),
        'tomas',
        'A shadow board for the die tools would save ten minutes.',
      ),
      createReply(getShiftTime(6, 225), 'jonas', 'Yes! The 24 mm wrench is never there.'),
      createReply(getShiftTime(3, 40), 'maya', 'Approved. Send me the list of tools.'),
      createMessage(getShiftTime(2, 330), 'priya', 'Could my table get a lamp? Burrs are hard to see.'),
      createReply(getShiftTime(2, 352), 'maya', 'There is a spare ring light in the store. It is yours.'),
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
      createMessage(getShiftTime(7, 35), 'maya', 'Please clear the walkways and check all box labels.'),
      createMessage(getShiftTime(6, 420), 'priya', 'Passed, with no findings.'),
    ],
  },
  {
    ecosystem: 'paintShop',
    kind: 'topic',
    title: 'Surface defects',
    description: 'What we found, and what cured it.',
    people: ['henrik'],
    messages: [
      createMessage(getShiftTime(2, 95), 'priya', 'Orange peel on rack 12. The booth was at 17 °C.'),
      createReply(getRecentTime(35), 'aylin', 'No trouble since we preheat for 20 minutes.'),
    ],
  },
];
