import type { Lesson } from '../../../domain/lessons/types';

export const SUB_TEN_COMPLEMENT_LESSONS: Lesson[] = [
  {
    id: 'sub-ten-complement-high',
    sectionId: 'sub',
    title: 'Friends of ten: −9 to −6',
    summary:
      'Not enough on the rod? Borrow 1 from the left, then add the friend of ten.',
    practice: {
      skill: 'subTenComplementHigh',
      shapes: [[2, 1]],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Paying with a ten',
        text: 'This is 12, yet the ones rod has only 2, so it can’t give you 9. Pay with a bead from the tens rod instead. Taking that bead is called **borrowing**.',
        value: 12,
        highlightedColumns: [1, 0],
      },
      {
        kind: 'explanation',
        heading: 'Your change',
        text: 'Ten is more than you owe, and your change is the friend of ten. Borrow first, then put the change on the ones rod.',
        value: 12,
        pairs: { base: 10, digits: [9, 8, 7, 6] },
      },
      {
        kind: 'example',
        operands: [12, 9],
        texts: [
          'Set **12**: one ten and two ones.',
          'Borrow: lower the bead on the tens rod. You paid 10 for 9, so add **1** to the ones rod as change.',
        ],
      },
      {
        kind: 'example',
        operands: [15, 7],
        texts: [
          'Next, set **15**.',
          '5 is less than 7, so borrow the ten. Then raise 7’s friend, **3**, with your thumb.',
        ],
      },
      { kind: 'example', operands: [31, 8] },
      {
        kind: 'exercise',
        operands: [10, 6],
        text: 'Say it as you move: “borrow 1, add 4”.',
      },
      {
        kind: 'exercise',
        operands: [16, 8],
        text: 'What is the change from ten?',
      },
      {
        kind: 'exercise',
        operands: [23, 9],
        text: 'Borrow just one of the two tens.',
      },
      {
        kind: 'exercise',
        operands: [45, 16],
        text: 'The tens rod gives twice: once for the 1, and once for the borrow.',
      },
    ],
  },
  {
    id: 'sub-ten-complement-low',
    sectionId: 'sub',
    title: 'Friends of ten: −5 to −1',
    summary: 'Borrow 1, then pinch the big friend onto the rod.',
    practice: {
      skill: 'subTenComplementLow',
      shapes: [
        [2, 1],
        [2, 2],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Lots of change',
        text: 'Pay 10 for something small, and you get plenty back. The change is 5 or more, so the heaven bead comes down.',
        value: 13,
        pairs: { base: 10, digits: [5, 4, 3, 2, 1] },
      },
      {
        kind: 'example',
        operands: [13, 5],
        texts: [
          'Set **13**. Its ones rod has no 5 to give.',
          'Borrow the ten. Your change is exactly **5**, so lower the heaven bead.',
        ],
      },
      {
        kind: 'example',
        operands: [11, 3],
        texts: [
          'Set **11**. With no heaven bead at the bar, a friend of five can’t help.',
          'Borrow the ten, and add 3’s friend of ten, **7**. One pinch puts it on the rod.',
        ],
      },
      {
        kind: 'example',
        operands: [40, 1],
        texts: ['Set **40**, and leave the ones rod empty.'],
      },
      { kind: 'exercise', operands: [12, 4], text: 'Borrow, then pinch.' },
      {
        kind: 'exercise',
        operands: [10, 2],
        text: 'The empty rod gets all the change.',
      },
      {
        kind: 'exercise',
        operands: [34, 5],
        text: 'The earth beads on the ones rod can stay where they are.',
      },
      {
        kind: 'exercise',
        operands: [41, 12],
        text: 'Take the ten away first, then deal with the 2.',
      },
    ],
  },
];
