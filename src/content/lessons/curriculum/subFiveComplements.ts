import type { Lesson } from '../../../domain/lessons/types';

export const SUB_FIVE_COMPLEMENT_LESSONS: Lesson[] = [
  {
    id: 'sub-five-complement-high',
    sectionId: 'sub',
    title: 'Friends of five: −4, −3',
    summary: 'Too few earth beads to take? Add the friend, then take away 5.',
    practice: {
      skill: 'subFiveComplementHigh',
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
        heading: 'Paying with a five',
        text: 'You want to take 4 from this 6, but only one earth bead is at the bar. It is like paying for a 4p sweet with a 5p coin: you get **1** in change.',
        value: 6,
        highlightedColumns: [0],
      },
      {
        kind: 'explanation',
        heading: 'The change is the friend',
        text: 'Pay 5 for 4, and you get **1** back. Pay 5 for 3, and you get **2**. On the beads, collect your change first, then pay the 5.',
        value: 6,
        pairs: { base: 5, digits: [4, 3] },
      },
      {
        kind: 'example',
        operands: [6, 4],
        texts: [
          'Pinch **6** to the bar.',
          'Your thumb raises the change, **1**. Then your index finger takes away the **5**. Both moves go upwards.',
        ],
      },
      {
        kind: 'example',
        operands: [7, 3],
        texts: [
          'Set **7**. It has only two earth beads to give.',
          'You need to take 3. Add its friend, **2**, then send the heaven bead up.',
        ],
      },
      {
        kind: 'exercise',
        operands: [5, 4],
        text: 'Say it as you move: “add 1, take 5”.',
      },
      {
        kind: 'exercise',
        operands: [6, 3],
        text: 'What is the change from 5 this time?',
      },
      {
        kind: 'exercise',
        operands: [8, 4],
        text: 'Three earth beads are still one too few.',
      },
      {
        kind: 'exercise',
        operands: [75, 33],
        text: 'Tens first. Both rods pay with their heaven bead.',
      },
    ],
  },
  {
    id: 'sub-five-complement-low',
    sectionId: 'sub',
    title: 'Friends of five: −2, −1',
    summary: 'Taking 1 can be +4 −5, and taking 2 can be +3 −5.',
    practice: {
      skill: 'subFiveComplementLow',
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
        heading: 'Small price, big change',
        text: 'A rod that shows 5 hasn’t a single earth bead to give. Pay with the heaven bead: for 2 your change is **3**, and for 1 it is **4**.',
        value: 5,
        pairs: { base: 5, digits: [2, 1] },
      },
      {
        kind: 'example',
        operands: [5, 1],
        texts: [
          'Lower the heaven bead to set **5**.',
          ({ moveStyle }) =>
            `Raise all **4** earth beads, then take away **5**. ${
              moveStyle === 'drag'
                ? 'One long stroke can do both: start at the bottom bead and keep going up, over the bar.'
                : 'It is 4 + 1 played backwards.'
            }`,
        ],
      },
      {
        kind: 'example',
        operands: [6, 2],
        texts: [
          'Now set **6**.',
          'One earth bead can’t pay for 2, so leave it there. Add the friend, **3**, and take away **5**.',
        ],
      },
      { kind: 'example', operands: [57, 21] },
      {
        kind: 'exercise',
        operands: [5, 2],
        text: 'Friend up, heaven bead up.',
      },
      {
        kind: 'exercise',
        operands: [35, 1],
        text: 'Count back by one. The tens rod can rest.',
      },
      {
        kind: 'exercise',
        operands: [66, 22],
        text: 'Do the tens, then repeat it on the ones.',
      },
      {
        kind: 'exercise',
        operands: [85, 41],
        text: 'After this one, you know every friend of five.',
      },
    ],
  },
];
