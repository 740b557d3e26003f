import type { Lesson } from '../../../domain/lessons/types';

export const ADD_TEN_COMPLEMENT_LESSONS: Lesson[] = [
  {
    id: 'add-ten-complement-high',
    sectionId: 'add',
    title: 'Friends of ten: +9 to +6',
    summary: 'No room on the rod? Take away the friend of ten, then carry 1.',
    practice: {
      skill: 'addTenComplementHigh',
      shapes: [
        [1, 1],
        [2, 1],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'When a rod is too small',
        text: 'A rod stops at 9, so 9 more won’t fit with this 4. Add **10** instead, as one bead on the next rod to the left, and give back the extra. That bead is called a **carry**.',
        value: 4,
        highlightedColumns: [1, 0],
      },
      {
        kind: 'explanation',
        heading: 'Friends of ten',
        text: 'Numbers that make 10 are **friends of ten**. As before, the friend is the extra to give back. Give it back first, then carry.',
        value: 4,
        pairs: { base: 10, digits: [9, 8, 7, 6] },
      },
      {
        kind: 'example',
        operands: [4, 9],
        texts: [
          'Set **4**, and keep an eye on the tens rod.',
          '9 is 1 short of ten. Take **1** from the ones rod, then carry: raise one bead on the tens rod.',
        ],
      },
      {
        kind: 'example',
        operands: [8, 7],
        texts: [
          'Start from **8**. The rod is almost full.',
          '7’s friend of ten is **3**. Your finger lowers three earth beads, then your thumb carries **1**.',
        ],
      },
      { kind: 'example', operands: [23, 8] },
      {
        kind: 'exercise',
        operands: [2, 8],
        text: 'Say it as you move: “take 2, carry 1”.',
      },
      { kind: 'exercise', operands: [9, 6], text: '6 and what make ten?' },
      {
        kind: 'exercise',
        operands: [13, 7],
        text: 'The carry joins the ten that is already there.',
      },
      {
        kind: 'exercise',
        operands: [16, 9],
        text: 'Two small moves add a big number.',
      },
    ],
  },
  {
    id: 'add-ten-complement-low',
    sectionId: 'add',
    title: 'Friends of ten: +5 to +1',
    summary:
      'Small numbers have big friends of ten, so the heaven bead leaves too.',
    practice: {
      skill: 'addTenComplementLow',
      shapes: [
        [1, 1],
        [2, 1],
        [2, 2],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Big friends',
        text: 'On a nearly full rod, even a small number needs a carry. Its friend of ten is big, so giving it back takes the heaven bead too.',
        value: 8,
        pairs: { base: 10, digits: [5, 4, 3, 2, 1] },
      },
      {
        kind: 'example',
        operands: [7, 5],
        texts: [
          'Set **7**. The heaven bead is now in use.',
          '5 is its own friend, because 5 and 5 make ten. Raise the heaven bead, then carry **1**.',
        ],
      },
      {
        kind: 'explanation',
        heading: 'Which friend?',
        text: '1 to 4 now have two friends each. Look at the heaven bead when the earth beads run short. If it is free, use the friend of **five**. If it is at the bar, use the friend of **ten**.',
        value: 8,
        highlightedColumns: [0],
      },
      {
        kind: 'example',
        operands: [8, 3],
        texts: [
          'Set **8**, and ask yourself which friend 3 will need.',
          'The heaven bead is taken, so it is the friend of ten: **7**. Take away 2 and 5, then carry **1**.',
        ],
      },
      { kind: 'example', operands: [29, 1] },
      {
        kind: 'exercise',
        operands: [6, 4],
        text: 'Give back 4’s friend of ten, and remember the carry.',
      },
      {
        kind: 'exercise',
        operands: [9, 2],
        text: 'Only one earth bead will stay on the ones rod.',
      },
      {
        kind: 'exercise',
        operands: [18, 5],
        text: 'One bead leaves, and one bead arrives.',
      },
      {
        kind: 'exercise',
        operands: [27, 13],
        text: 'Add the ten first. The carry comes after.',
      },
    ],
  },
];
