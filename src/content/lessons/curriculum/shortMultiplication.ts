import type { Lesson } from '../../../domain/lessons/types';

export const SHORT_MULTIPLICATION_LESSONS: Lesson[] = [
  {
    id: 'mul-table-facts',
    sectionId: 'mul',
    title: 'Times tables on two rods',
    summary: 'Give every product two rods: 2 × 3 is “zero six”.',
    practice: { skill: 'mulOneByOne', shapes: [[1, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Teamwork',
        text: 'To multiply, you supply the times tables and the beads add up the results, called **products**. The soroban starts clear: only the answer goes on it.',
      },
      {
        kind: 'example',
        operands: [7, 8],
        heading: 'Two digits',
        texts: [
          'Seven eights are **56**. Say it as two digits, “five six”, and put one on each of the marked rods.',
        ],
      },
      {
        kind: 'example',
        operands: [2, 3],
        heading: 'A zero in front',
        texts: [
          'A small product gets two rods too. Say “**zero six**”: nothing on the left rod, and 6 on the right.',
        ],
      },
      {
        kind: 'example',
        operands: [5, 4],
        heading: 'A zero behind',
        texts: [
          'Five fours are “**two zero**”. The 2 goes on the left rod, and the right one stays empty.',
        ],
      },
      {
        kind: 'explanation',
        heading: 'Why say the zero?',
        text: 'Soon you will add several products, each in its own place. If every product is **two rods wide**, none of them can slip onto the wrong rod.',
        value: 6,
        highlightedColumns: [1, 0],
        beamLabels: [
          { text: '0', columnIndex: 1 },
          { text: '6', columnIndex: 0 },
        ],
      },
      {
        kind: 'exercise',
        operands: [6, 7],
        text: 'Say the two digits, then set them.',
      },
      {
        kind: 'exercise',
        operands: [4, 2],
        text: 'This one begins with “zero”.',
      },
      { kind: 'exercise', operands: [8, 5], text: 'Which rod stays empty?' },
      {
        kind: 'exercise',
        operands: [9, 9],
        text: 'The biggest product of two digits still fits on two rods.',
      },
    ],
  },
  {
    id: 'mul-two-by-one',
    sectionId: 'mul',
    title: 'Two digits times one',
    summary: 'Each product starts on the rod where the last one ended.',
    practice: { skill: 'mulTwoByOne', shapes: [[2, 1]], problemCount: 10 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Split it up',
        text: 'Nobody learns the 47 times table. Instead, multiply the **tens** digit, then the **ones** digit, and add the two products. Three digits in the problem means three rods.',
        highlightedColumns: [2, 1, 0],
      },
      {
        kind: 'example',
        operands: [47, 6],
        texts: [
          'Begin with the underlined digits. The 4 is really 40, so “**two four**” is 240. It goes on the hundreds and tens rods.',
          'Move one rod to the right and add “**four two**”. The 4 shares the tens rod, where it needs a friend of five.',
        ],
      },
      {
        kind: 'example',
        operands: [34, 2],
        texts: [
          'Start on the hundreds rod again, and say “**zero six**”. The zero keeps its rod empty, so the 6 lands on the tens.',
          'Start where you ended, on the tens rod: “**zero eight**” puts the 8 on the ones.',
        ],
      },
      { kind: 'example', operands: [86, 4] },
      {
        kind: 'exercise',
        operands: [62, 4],
        text: 'The first product starts on the hundreds rod.',
      },
      {
        kind: 'exercise',
        operands: [23, 3],
        text: 'Both products begin with “zero”.',
      },
      {
        kind: 'exercise',
        operands: [38, 7],
        text: 'The two products meet on the tens rod.',
      },
    ],
  },
  {
    id: 'mul-three-by-one',
    sectionId: 'mul',
    title: 'Three digits and zeros',
    summary: 'Move one rod to the right for every digit, even a 0.',
    practice: { skill: 'mulThreeByOne', shapes: [[3, 1]], problemCount: 5 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Where to start',
        text: 'A longer number just takes more products. Count all the digits in the problem, and start that many rods from the right. 213 × 4 has **four**, so start on the thousands rod.',
        highlightedColumns: [3],
      },
      {
        kind: 'example',
        operands: [213, 4],
        texts: [
          'Point at the thousands rod and say “**zero eight**”. The 8 goes on the hundreds rod.',
          'One rod to the right for the next digit: “**zero four**”.',
          'One more to the right: “**one two**”. Adding the 1 to the 4 takes a friend of five.',
        ],
      },
      {
        kind: 'example',
        operands: [608, 7],
        texts: [
          'This number has a 0 in it. Start as usual, with “**four two**” on the thousands and hundreds rods.',
          '7 × 0 adds nothing, but it still moves you one rod along. So “**five six**” goes on the tens and ones.',
        ],
      },
      {
        kind: 'exercise',
        operands: [321, 3],
        text: 'Three products, each one rod further right.',
      },
      {
        kind: 'exercise',
        operands: [405, 6],
        text: 'Let the 0 have its turn.',
      },
      {
        kind: 'exercise',
        operands: [740, 8],
        text: 'With the 0 at the end, the ones rod stays empty.',
      },
    ],
  },
];
