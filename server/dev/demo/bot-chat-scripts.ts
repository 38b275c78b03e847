import { type ConversationScript, createBotMessage, createMessage } from './conversation-scripts.js';
import type { BotKey } from './people.js';
import { getRecentTime, getShiftTime } from './shift-clock.js';

function createShiftReport(daysAgo: number, partCount: string, stopMinutes: number) {
  return createBotMessage(
    getShiftTime(daysAgo, 465),
    `**Shift report**\n\n- ${partCount} parts\n- Stopped for ${stopMinutes} min`,
  );
}

/** What was written in each bot's own chat, between its alarms. */
export const botChatScripts: { bot: BotKey; messages: ConversationScript['messages'] }[] = [
  {
    bot: 'press',
    messages: [
      createShiftReport(6, '12,310', 38),
      createShiftReport(5, '12,080', 46),
      createShiftReport(4, '11,540', 66),
      createMessage(getShiftTime(3, 345), 'jonas', 'Third time. I am slowing to 18 strokes.'),
      createShiftReport(3, '10,990', 52),
      createShiftReport(2, '11,020', 84),
      createMessage(getShiftTime(1, 392), 'jonas', '@Press-07 how hot is the oil?', {
        botReply: 'Oil temperature is **69 °C**.',
      }),
      createShiftReport(1, '12,940', 11),
    ],
  },
  {
    bot: 'oven',
    messages: [
      createBotMessage(getShiftTime(7, 10), 'I report **three zones**. Use /batch for the current load.'),
      createMessage(getShiftTime(5, 140), 'priya', '/recipes', {
        botReply: '1. **Epoxy** at 180 °C\n2. **Polyester** at 190 °C\n3. **Low bake** at 160 °C',
      }),
      createMessage(getShiftTime(1, 130), 'priya', 'This batch stays on hold until I have tested it.'),
      createMessage(getRecentTime(130), 'maya', 'Zone 2 has been steady since the new contactor.'),
    ],
  },
  {
    bot: 'conveyor',
    messages: [
      createBotMessage(getShiftTime(7, 12), 'I carry parts to the oven. Use /faults for my last stops.'),
      createMessage(getShiftTime(3, 112), 'jonas', 'It keeps coming and going. @Tomás Silva can you look?'),
      createMessage(getShiftTime(3, 131), 'tomas', 'Nothing rubs yet. I will adjust it at the next stop.'),
    ],
  },
  {
    bot: 'compressor',
    messages: [
      createBotMessage(getShiftTime(7, 14), 'I supply **Line 3** with air. Use /service to see what is due.'),
      createMessage(getShiftTime(2, 100), 'tomas', '/service', {
        botReply: '**Next service**\n\n- Air filter in **112 h**, part `AF-220`\n- Oil separator in 1,498 h',
      }),
      createMessage(getShiftTime(2, 104), 'tomas', 'We have one AF-220 in stock. I have put it aside.'),
    ],
  },
  {
    bot: 'booth',
    messages: [createMessage(getShiftTime(2, 48), 'aylin', 'Too cold to spray. Preheating for 20 minutes.')],
  },
];
