import type { Lesson } from '../../../domain/lessons/types';

export const HEAVEN_MOVE_LESSONS: Lesson[] = [
  {
    id: 'add-heaven-bead',
    sectionId: 'add',
    title: 'Adding 5 to 9',
    summary: 'Add 5 with the heaven bead, and 6 to 9 with a pinch.',
    practice: { skill: 'addHeavenBead', shapes: [[1, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Five in one move',
        text: 'There are never five earth beads to add. But while the heaven bead is free, you can add **5** in one move, and 6 to 9 as “5 and some more”.',
        labelledParts: ['heaven'],
      },
      {
        kind: 'example',
        operands: [3, 5],
        texts: [
          'Set **3** with your thumb.',
          'Lower the heaven bead, and you have added **5**. The earth beads don’t move at all.',
        ],
      },
      {
        kind: 'example',
        operands: [2, 6],
        texts: [
          'Now start from **2**.',
          '**6** is 5 and 1. Pinch the heaven bead and one more earth bead, just as if you were setting 6.',
        ],
      },
      { kind: 'example', operands: [1, 8] },
      { kind: 'exercise', operands: [4, 5], text: 'This takes only one bead.' },
      { kind: 'exercise', operands: [1, 6], text: 'Think of 6 as 5 and 1.' },
      { kind: 'exercise', operands: [2, 7], text: '7 is 5 and how many more?' },
      {
        kind: 'exercise',
        operands: [1, 7],
        text: 'Try to do it in a single pinch.',
      },
    ],
  },
  {
    id: 'sub-heaven-bead',
    sectionId: 'sub',
    title: 'Taking away 5 to 9',
    summary:
      'To take away 6 to 9, lower the earth beads, then raise the heaven bead.',
    practice: { skill: 'subHeavenBead', shapes: [[1, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Opening the pinch',
        text: 'When the heaven bead is at the bar, sending it back up takes away **5**. For 6 to 9, some earth beads leave with it.',
        value: 9,
        highlightedColumns: [0],
      },
      {
        kind: 'example',
        operands: [8, 5],
        texts: [
          'Pinch **8** onto the ones rod.',
          'Raise the heaven bead with your index finger. That is **5** gone, and the earth beads show what is left.',
        ],
      },
      {
        kind: 'example',
        operands: [9, 7],
        texts: [
          'Fill the rod: set **9**.',
          '**7** is 2 and 5. Your index finger makes both moves: two earth beads down first, then the heaven bead up.',
        ],
      },
      { kind: 'example', operands: [8, 6] },
      {
        kind: 'exercise',
        operands: [7, 5],
        text: 'Which single bead has to go?',
      },
      { kind: 'exercise', operands: [9, 6], text: 'Earth first, then heaven.' },
      {
        kind: 'exercise',
        operands: [8, 7],
        text: 'Split the 7 in your head before you move.',
      },
      {
        kind: 'exercise',
        operands: [9, 8],
        text: 'Two moves, and very little is left.',
      },
    ],
  },
  {
    id: 'add-two-digits',
    sectionId: 'add',
    title: 'Two digits, left to right',
    summary: 'Work one rod at a time, starting from the left.',
    practice: {
      skill: 'multiDigitOperand',
      shapes: [[2, 2]],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'One rod at a time',
        text: 'A big sum is just small sums side by side. On paper you start from the right. On a soroban you start from the **left**, the way you say the number.',
        value: 21,
        beamLabels: [
          { text: 'tens', columnIndex: 1 },
          { text: 'ones', columnIndex: 0 },
        ],
      },
      {
        kind: 'example',
        operands: [21, 13],
        texts: [
          'Set **21**: two tens, then a one.',
          'The underlined digit is the one to work on. 13 has **1** ten, so add 1 on the tens rod.',
          'Now step to the right, and add the **3** on the ones rod.',
        ],
      },
      { kind: 'example', operands: [32, 56] },
      {
        kind: 'example',
        operands: [68, -15],
        texts: [
          'Subtracting goes from left to right as well. Set **68**.',
          'Tens first: take **1** from the tens rod.',
          'Then the ones: raise the heaven bead to take away **5**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [12, 31],
        text: 'Add the tens, then the ones.',
      },
      {
        kind: 'exercise',
        operands: [23, 65],
        text: 'Both heaven beads have a part to play.',
      },
      {
        kind: 'exercise',
        operands: [97, -52],
        text: 'Watch the sign: this one is a subtraction.',
      },
    ],
  },
];
