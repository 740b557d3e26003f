import type { Lesson } from '../../../domain/lessons/types';

export const COMBINED_LESSONS: Lesson[] = [
  {
    id: 'add-combined',
    sectionId: 'add',
    title: 'Five and ten together: plus',
    summary: 'Raise the part above 5, send the heaven bead up, and carry 1.',
    practice: {
      skill: 'addCombined',
      shapes: [
        [1, 1],
        [2, 1],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'A friend needs a friend',
        text: 'To add 7 to this 6, you take away 3 and carry. But only one earth bead is at the bar! You know what to do: take that 3 with a friend of **five**.',
        value: 6,
        highlightedColumns: [0],
      },
      {
        kind: 'example',
        operands: [6, 7],
        texts: [
          'Set **6**, and we will go through it slowly.',
          'First take away 7’s friend of ten, 3: that is **+2**, then **−5**. Now carry **1** to the tens rod.',
        ],
      },
      {
        kind: 'explanation',
        heading: 'A short cut',
        text: 'You raised 2, and 7 is 5 and **2**. Whenever you need both friends, raise the part above 5, send the heaven bead up, and carry.',
        value: 13,
      },
      {
        kind: 'example',
        operands: [5, 9],
        texts: [
          'Try the short cut, starting from **5**.',
          '9 is 5 and **4**. Raise four earth beads, raise the heaven bead, and carry **1**. Up, up, up!',
        ],
      },
      { kind: 'example', operands: [27, 6] },
      {
        kind: 'exercise',
        operands: [5, 6],
        text: '6 is 5 and 1, so start by raising one bead.',
      },
      {
        kind: 'exercise',
        operands: [7, 7],
        text: 'Three moves, all of them upwards.',
      },
      {
        kind: 'exercise',
        operands: [8, 6],
        text: 'Don’t stop before the carry.',
      },
      {
        kind: 'exercise',
        operands: [16, 18],
        text: 'The tens are simple. The ones need both friends.',
      },
    ],
  },
  {
    id: 'sub-combined',
    sectionId: 'sub',
    title: 'Five and ten together: minus',
    summary: 'Borrow 1, lower the heaven bead, and lower the part above 5.',
    practice: { skill: 'subCombined', shapes: [[2, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Change that won’t fit',
        text: 'To take 6 from this 13, you borrow and add 4 as change. But only one earth bead is free, so that 4 has to go in with its friend of **five**.',
        value: 13,
        highlightedColumns: [1, 0],
      },
      {
        kind: 'example',
        operands: [13, 6],
        texts: [
          'Set **13**.',
          'Borrow the ten. Then add 6’s friend of ten, 4, the way you know: **+5**, then **−1**.',
        ],
      },
      {
        kind: 'explanation',
        heading: 'The short cut again',
        text: 'You lowered 1, and 6 is 5 and **1**. So borrow, bring the heaven bead down, and lower the part above 5.',
        value: 7,
      },
      {
        kind: 'example',
        operands: [14, 9],
        texts: [
          'Set **14**, with every earth bead of the ones rod at the bar.',
          '9 is 5 and **4**. Borrow, lower the heaven bead, and lower four earth beads. Down, down, down!',
        ],
      },
      { kind: 'example', operands: [32, 7] },
      {
        kind: 'exercise',
        operands: [11, 6],
        text: 'Your index finger makes all three moves.',
      },
      { kind: 'exercise', operands: [12, 7], text: 'How far above 5 is 7?' },
      { kind: 'exercise', operands: [14, 8], text: 'Begin with the borrow.' },
      {
        kind: 'exercise',
        operands: [43, 17],
        text: 'Start with the tens digit, then use the short cut for the 7.',
      },
    ],
  },
];
