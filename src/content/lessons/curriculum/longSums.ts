import type { Lesson } from '../../../domain/lessons/types';

export const LONG_SUM_LESSONS: Lesson[] = [
  {
    id: 'add-long-sums',
    sectionId: 'add',
    title: 'Long sums',
    summary: 'However long the sum, you only ever add one digit to one rod.',
    practice: {
      skill: 'longSum',
      shapes: [
        [3, 3],
        [2, 2, 2],
      ],
      problemCount: 5,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'You know every move',
        text: 'Long sums need nothing new. For each digit, ask: are the beads free? If not, will a friend of **five** do? If the rod is too full, use the friend of **ten** and carry.',
      },
      {
        kind: 'example',
        operands: [347, 258],
        texts: [
          'Set **347**. From here on, think about just one digit at a time.',
          'Hundreds: the rod has room for **2**, but too few earth beads. Use the friend of five.',
          'Tens: the heaven bead is free, so adding **5** is a simple move.',
          'Ones: there is no room for **8**. Take away 2, then carry through the 9 and onto the hundreds rod.',
        ],
      },
      {
        kind: 'example',
        operands: [26, 41, 18],
        texts: [
          'With a list of numbers, the beads keep the **running total** for you. Set the first one, **26**.',
          null,
          null,
          'The beads show 67 so far. Don’t clear them: go straight on to 18, and add its **1** ten.',
        ],
      },
      { kind: 'exercise', operands: [214, 163], text: 'Hundreds, tens, ones.' },
      {
        kind: 'exercise',
        operands: [468, 275],
        text: 'Take your time, and finish each carry before the next digit.',
      },
      {
        kind: 'exercise',
        operands: [35, 17, 29],
        text: 'The 35 is set. Add the other two numbers, one after the other.',
      },
    ],
  },
  {
    id: 'sub-long-differences',
    sectionId: 'sub',
    title: 'Long and mixed problems',
    summary:
      'Check the sign of each number, then work through it from left to right.',
    practice: {
      skill: 'longDifference',
      shapes: [
        [3, 3],
        [2, 2, 2],
      ],
      problemCount: 5,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'The same three questions',
        text: 'For each digit that you take away, ask: are those beads at the bar? If not, can the heaven bead pay? If the whole rod is too small, **borrow** from the left.',
      },
      {
        kind: 'example',
        operands: [632, 257],
        texts: [
          'Set **632**. As ever, start on the left.',
          'Hundreds: one earth bead can’t give **2**, but the heaven bead can pay. Add 3, take away 5.',
          'Tens: 3 is less than **5**. Borrow from the hundreds rod, and add 5 as change.',
        ],
      },
      {
        kind: 'example',
        operands: [54, -18, 27],
        texts: [
          'Pocket money goes out and comes in, and the beads can follow both. Start with **54**.',
          'A minus sign covers every digit of its number. Begin on 18 by taking away **1** ten.',
          null,
          'You have 36 left. The next sign is a plus, so switch to adding: **2** on the tens rod.',
        ],
      },
      {
        kind: 'exercise',
        operands: [875, 342],
        text: 'This one needs no borrowing at all.',
      },
      {
        kind: 'exercise',
        operands: [521, 168],
        text: 'Ask the three questions at every rod.',
      },
      {
        kind: 'exercise',
        operands: [62, 19, -45],
        text: 'First add, then take away. Mind the signs.',
      },
    ],
  },
];
