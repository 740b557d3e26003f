import type { Lesson } from '../../../domain/lessons/types';

export const EARTH_MOVE_LESSONS: Lesson[] = [
  {
    id: 'add-earth-beads',
    sectionId: 'add',
    title: 'Adding earth beads',
    summary: 'To add, push more beads to the bar and read what is there.',
    practice: { skill: 'addEarthBeads', shapes: [[1, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'The beads do the sum',
        text: 'On a soroban you don’t work the answer out. You set the first number, push more beads to the bar, and simply **read** the answer.',
      },
      {
        kind: 'example',
        operands: [1, 2],
        texts: [
          'Every sum begins with its first number. Set **1** on the ones rod.',
          'To add **2**, raise two more earth beads with one push of your thumb. Then read the rod.',
        ],
      },
      {
        kind: 'example',
        operands: [6, 2],
        texts: [
          'This one starts higher. Pinch **6** to the bar.',
          'Three earth beads are still **free**, away from the bar, so there is room for **2**. The heaven bead stays just where it is.',
        ],
      },
      {
        kind: 'exercise',
        operands: [2, 2],
        text: 'The first number is set for you. Add the second.',
      },
      {
        kind: 'exercise',
        operands: [1, 3],
        text: 'Can you add all three with one push?',
      },
      {
        kind: 'exercise',
        operands: [5, 4],
        text: 'The heaven bead holds the 5, so every earth bead is free.',
      },
      {
        kind: 'exercise',
        operands: [7, 1],
        text: 'One more. Move first, then read the answer from the beads.',
      },
    ],
  },
  {
    id: 'sub-earth-beads',
    sectionId: 'sub',
    title: 'Taking earth beads away',
    summary: 'To subtract, move beads away from the bar and read what stays.',
    practice: { skill: 'subEarthBeads', shapes: [[1, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Adding in reverse',
        text: 'Adding brings beads to the bar. **Subtracting** takes them away again, and the beads that stay at the bar are your answer.',
        value: 4,
        highlightedColumns: [0],
      },
      {
        kind: 'example',
        operands: [4, 3],
        texts: [
          'Begin with the number that you are taking from. Set **4**.',
          'Take away **3**: lower the bead with the arrow, using your index finger. The two under it go down as well.',
        ],
      },
      {
        kind: 'example',
        operands: [8, 2],
        texts: [
          'Set **8**, and notice how many earth beads it uses.',
          'Three earth beads are at the bar, enough to give up **2**. Lower them, and leave the heaven bead alone.',
        ],
      },
      {
        kind: 'exercise',
        operands: [3, 1],
        text: 'The 3 is ready. Take one bead away.',
      },
      {
        kind: 'exercise',
        operands: [9, 3],
        text: 'Find the right bead first, then make one move.',
      },
      {
        kind: 'exercise',
        operands: [4, 2],
        text: 'Remember: the index finger lowers.',
      },
      {
        kind: 'exercise',
        operands: [7, 2],
        text: 'What is left when both earth beads go?',
      },
    ],
  },
];
