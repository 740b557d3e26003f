import type { Lesson } from '../../../domain/lessons/types';

export const ADD_FIVE_COMPLEMENT_LESSONS: Lesson[] = [
  {
    id: 'add-five-complement-high',
    sectionId: 'add',
    title: 'Friends of five: +4, +3',
    summary: 'Short of earth beads? Add 5, then take away the friend.',
    practice: {
      skill: 'addFiveComplementHigh',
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
        heading: 'Out of earth beads',
        text: 'How would you add 3 to this 4? No earth beads are free. The heaven bead is, but it adds 5, which is too much. So add it, and **give back the extra**.',
        value: 4,
        highlightedColumns: [0],
      },
      {
        kind: 'explanation',
        heading: 'Friends of five',
        text: 'Two numbers that make 5 are **friends**. 4’s friend is **1**, and 3’s friend is **2**. The friend is the extra that you give back.',
        value: 4,
        pairs: { base: 5, digits: [4, 3] },
      },
      {
        kind: 'example',
        operands: [4, 3],
        texts: [
          'Let’s try it. Set **4**, which uses up every earth bead.',
          'No earth beads are left to add. So add **5**, then give back **2**, because 3 and 2 make five.',
        ],
      },
      {
        kind: 'example',
        operands: [2, 4],
        texts: [
          'Set **2**. That leaves two earth beads free.',
          'Two free beads are not enough for 4. Add **5**, then give back 4’s friend, **1**. Both moves go downwards.',
        ],
      },
      { kind: 'example', operands: [3, 3] },
      {
        kind: 'exercise',
        operands: [1, 4],
        text: 'Say it as you move: “add 5, give back 1”.',
      },
      { kind: 'exercise', operands: [2, 3], text: 'Who is 3’s friend?' },
      {
        kind: 'exercise',
        operands: [4, 4],
        text: 'Heaven bead first, then the friend.',
      },
      {
        kind: 'exercise',
        operands: [23, 14],
        text: 'Only one of the two rods needs a friend.',
      },
    ],
  },
  {
    id: 'add-five-complement-low',
    sectionId: 'add',
    title: 'Friends of five: +2, +1',
    summary: 'Adding 1 can be +5 −4, and adding 2 can be +5 −3.',
    practice: {
      skill: 'addFiveComplementLow',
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
        heading: 'The same pairs',
        text: 'Even 1 or 2 may not fit on the earth beads. Luckily friendship goes both ways: 2’s friend is **3**, and 1’s friend is **4**.',
        value: 4,
        pairs: { base: 5, digits: [2, 1] },
      },
      {
        kind: 'example',
        operands: [4, 1],
        texts: [
          'What comes after 4? Set **4**, and see how the beads get there.',
          ({ moveStyle }) =>
            `Add **5**, then give back **4**. ${
              moveStyle === 'drag'
                ? 'Try it in one stroke: slide the heaven bead down, and keep going over the bar to push the earth beads away.'
                : 'On a wooden soroban this is one stroke downwards. Here, tap the heaven bead, then the top earth bead.'
            }`,
        ],
      },
      {
        kind: 'example',
        operands: [3, 2],
        texts: [
          'Set **3**, leaving one earth bead free.',
          'Don’t touch that last earth bead: it isn’t enough for 2. Add **5**, then give back 2’s friend, **3**.',
        ],
      },
      {
        kind: 'example',
        operands: [42, 21],
        texts: [
          'Friends work on every rod. Set **42**.',
          null,
          'Always look before you use a friend. The ones rod has earth beads free, so just raise **1**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [4, 2],
        text: 'Adding 5 is too much. How many must you give back?',
      },
      {
        kind: 'exercise',
        operands: [14, 1],
        text: 'Everything happens on the ones rod.',
      },
      {
        kind: 'exercise',
        operands: [33, 22],
        text: 'The same two moves, on two rods.',
      },
      {
        kind: 'exercise',
        operands: [44, 13],
        text: 'Each rod needs a different friend.',
      },
    ],
  },
];
