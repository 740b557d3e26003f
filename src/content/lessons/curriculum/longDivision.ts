import type { Lesson } from '../../../domain/lessons/types';

export const LONG_DIVISION_LESSONS: Lesson[] = [
  {
    id: 'div-two-digit-divisor',
    sectionId: 'div',
    title: 'Dividing by two digits',
    summary:
      'Guess from the divisor’s first digit, then take away one product for each of its digits.',
    practice: {
      skill: 'twoDigitDivisor',
      shapes: [
        [1, 2],
        [2, 2],
      ],
      problemCount: 5,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'A good guess',
        text: 'You don’t need the 32 times table. **Guess** each answer digit from the divisor’s first digit alone. Then take away two products: one for the 3, and one for the 2.',
      },
      {
        kind: 'example',
        operands: [96, 32],
        texts: [
          'Set **96**. With a longer divisor, the mark for the answer sits one rod further left.',
          'Compare two digits now: 32 fits into 96, so go **two** rods left of the 9. To guess, use 9 ÷ 3. Try **3**.',
          'Multiply your guess by the divisor’s first digit. Take “**zero nine**” away, starting just right of the answer.',
          'Now its second digit, one rod further right: “**zero six**”. That uses up the remainder exactly.',
          'Nothing remains, so the guess was right: the answer is **3**. It ends on the thousands rod now.',
        ],
      },
      {
        kind: 'example',
        operands: [1472, 46],
        texts: [
          'Set **1,472**. This takes two guesses.',
          null,
          null,
          null,
          '92 remains, and 46 fits into it, so go **two** rods left of the 9. There are two 4s in 9: try **2**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [84, 21],
        text: 'Guess from 8 ÷ 2, then take away both products.',
      },
      {
        kind: 'exercise',
        operands: [248, 62],
        text: '62 doesn’t fit into 24, so how far left does the guess go?',
      },
      {
        kind: 'exercise',
        operands: [713, 31],
        text: 'Two answer digits, with two products each.',
      },
    ],
  },
  {
    id: 'div-revision',
    sectionId: 'div',
    title: 'When the guess is too big',
    summary:
      'Lower the guess by 1, add back the digit that you used, and go on.',
    practice: { skill: 'revision', shapes: [[1, 2]], problemCount: 5 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Guesses can be mended',
        text: 'A guess ignores the divisor’s second digit, so it is often too big. That is no mistake, and you needn’t start again. You **lower** the guess and **add back** the extra it took.',
      },
      {
        kind: 'example',
        operands: [222, 37],
        texts: [
          'Set **222**, and watch for the moment when the beads run short.',
          '37 doesn’t fit into 22, so go one rod left. There are seven 3s in 22: try **7**.',
          'Take away “**two one**”. So far, so good.',
          'Next comes 7 × 7 = **49**, but only **12** remains. So 7 was too big. Lower it to **6**.',
          'You took away seven 3s, and now you need only six. Put one **3** back on the tens rod, where that product ended.',
          'Go on with the new guess and the digit that you haven’t used yet. Six 7s are **42**: just what remains.',
          'The mended guess is the answer: **6**. You never had to clear the beads.',
        ],
      },
      {
        kind: 'example',
        operands: [81, 27],
        texts: [
          'Once more, with **81**.',
          '27 fits into 81, so go two rods left. 8 ÷ 2 suggests **4**.',
          'Take away “**zero eight**”.',
          '4 × 7 is 28, and only 1 remains. Lower the guess to **3**.',
          'You took the 2 once too often. Add **2** back on the tens rod.',
          'Finish with 3 × 7: take away **21**.',
          'The answer is **3**. Lower, add back, go on: mending is always those three things.',
        ],
      },
      {
        kind: 'exercise',
        operands: [56, 14],
        text: 'Try 5 first, and mend it when you get stuck.',
      },
      {
        kind: 'exercise',
        operands: [185, 37],
        text: 'Add back only the 3, not the whole 37.',
      },
      {
        kind: 'exercise',
        operands: [52, 13],
        text: 'After lowering the guess, multiply with the new one.',
      },
    ],
  },
  {
    id: 'div-trying-nine',
    sectionId: 'div',
    title: 'Trying 9',
    summary: 'When the guess would be 10 or more, try 9.',
    practice: { skill: 'cappedEstimate', shapes: [[1, 2]], problemCount: 5 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Too big for a rod',
        text: 'For 153 ÷ 17, the first digits suggest 15 ÷ 1, which is 15. But an answer digit has only one rod. Whenever the guess comes to 10 or more, **try 9**.',
        value: 153,
      },
      {
        kind: 'example',
        operands: [153, 17],
        texts: [
          'Set **153**. Here is the sign to look for: both numbers start with the same digit, yet 17 doesn’t fit into 15.',
          'It doesn’t fit, so go one rod left. No need to work out a guess: pinch **9**.',
          'Take away “**zero nine**”. The 9 comes off the tens rod, so you will need to borrow.',
          'Nine 7s are **63**, and that is exactly what remains.',
          'The answer is **9**. This time the first try was right.',
        ],
      },
      {
        kind: 'example',
        operands: [312, 39],
        texts: [
          'Set **312**. A 9 is still only a guess, and may need lowering.',
        ],
      },
      {
        kind: 'exercise',
        operands: [252, 28],
        text: 'Both start with 2, and 28 doesn’t fit into 25.',
      },
      {
        kind: 'exercise',
        operands: [423, 47],
        text: '42 ÷ 4 is more than 9, so you know what to try.',
      },
      {
        kind: 'exercise',
        operands: [232, 29],
        text: 'Be ready to mend this one.',
      },
    ],
  },
  {
    id: 'div-three-digit-divisor',
    sectionId: 'div',
    title: 'Dividing by three digits',
    summary:
      'Guess from the first digit, and take away a product for every digit of the divisor.',
    practice: {
      skill: 'threeDigitDivisor',
      shapes: [
        [1, 3],
        [2, 3],
      ],
      problemCount: 5,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'The last step',
        text: 'One method works for a divisor of any length. With three digits, compare **three** digits to place your guess, and take away **three** products, each one rod further right.',
      },
      {
        kind: 'example',
        operands: [639, 213],
        texts: [
          'Set **639**. The answer will end on the ten thousands rod.',
          '213 fits into 639, so go **two** rods left of the 6. The first digits give 6 ÷ 2: try **3**.',
          'First product: “**zero six**”, starting just right of the answer.',
          'Second product, one rod along: “**zero three**”.',
          'Third product, one more rod along: “**zero nine**”.',
          'All three products fitted, so the answer is **3**.',
        ],
      },
      {
        kind: 'example',
        operands: [1700, 324],
        texts: ['Set **1,700**. This one won’t share out evenly.'],
      },
      {
        kind: 'exercise',
        operands: [848, 212],
        text: 'One guess, then three products.',
      },
      {
        kind: 'exercise',
        operands: [2115, 423],
        text: 'Does 423 fit into 211? That tells you where the guess goes.',
      },
      {
        kind: 'exercise',
        operands: [2570, 214],
        text: 'The very last one has two answer digits and a remainder. You know all that it takes.',
      },
    ],
  },
];
