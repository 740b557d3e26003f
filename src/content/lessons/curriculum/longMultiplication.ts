import type { Lesson } from '../../../domain/lessons/types';

export const LONG_MULTIPLICATION_LESSONS: Lesson[] = [
  {
    id: 'mul-two-by-two',
    sectionId: 'mul',
    title: 'Two digits times two',
    summary:
      'Make one round for each digit of the second number, each starting one rod further right.',
    practice: { skill: 'mulTwoByTwo', shapes: [[2, 2]], problemCount: 5 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Two rounds',
        text: '34 × 57 is 34 × **50** plus 34 × **7**. So go through 34 twice: one **round** with the 5, then another with the 7. The beads add it all up as you go.',
      },
      {
        kind: 'example',
        operands: [34, 57],
        texts: [
          'Round one uses the 5. The problem has four digits, so “**one five**” starts on the fourth rod, the thousands.',
          'Keep the 5, and move on to the 4. Add “**two zero**”, one rod to the right.',
          'Round two uses the 7. It starts one rod to the right of where round one started: “**two one**” on the hundreds and tens.',
          'The last pair of digits ends on the ones rod: “**two eight**”.',
        ],
      },
      { kind: 'example', operands: [21, 34] },
      {
        kind: 'exercise',
        operands: [12, 23],
        text: 'A round with the 2 of 23, then a round with its 3.',
      },
      {
        kind: 'exercise',
        operands: [42, 31],
        text: 'Round one starts on the thousands rod, round two on the hundreds.',
      },
      {
        kind: 'exercise',
        operands: [56, 24],
        text: 'Four products in all. Say each one as two digits.',
      },
    ],
  },
  {
    id: 'mul-long-factors',
    sectionId: 'mul',
    title: 'Multiplying big numbers',
    summary:
      'Count the digits to find the first rod, then make one round per digit.',
    practice: {
      skill: 'mulLongFactors',
      shapes: [
        [3, 2],
        [3, 3],
      ],
      problemCount: 5,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Keeping your place',
        text: 'Big numbers only mean more rounds, and longer ones. The hard part is keeping your place, so remember the rod where each round **began**. The next begins just to its right.',
      },
      {
        kind: 'example',
        operands: [213, 32],
        texts: [
          'Five digits, so begin on the fifth rod, the **ten thousands**. “Zero six” puts the 6 on the thousands rod.',
          null,
          null,
          'That ends the round with the 3. The round with the 2 begins on the thousands rod: “**zero four**”.',
        ],
      },
      {
        kind: 'example',
        operands: [402, 316],
        texts: [
          'Six digits, so begin on the sixth rod, the **hundred thousands**, with “**one two**”.',
          'Step past the 0, and go on to the 2. “**Zero six**” ends on the hundreds rod.',
          'Round two uses the 1, and begins on the ten thousands rod: “**zero four**”.',
          null,
          'Round three uses the 6, and begins on the thousands rod: “**two four**”.',
        ],
      },
      {
        kind: 'exercise',
        operands: [121, 43],
        text: 'Two rounds of three products. Begin on the fifth rod.',
      },
      {
        kind: 'exercise',
        operands: [305, 27],
        text: 'Step past the 0 in both rounds.',
      },
      {
        kind: 'exercise',
        operands: [210, 132],
        text: 'Three rounds. Your first product is “zero two”, from the sixth rod.',
      },
    ],
  },
];
