import type { Lesson } from '../../../domain/lessons/types';

export const SHORT_DIVISION_LESSONS: Lesson[] = [
  {
    id: 'div-one-column-left',
    sectionId: 'div',
    title: 'Dividing and remainders',
    summary:
      'The answer grows on the left, and the remainder stays on the right.',
    practice: {
      skill: 'quotientOneColumnLeft',
      shapes: [[1, 1]],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Two numbers at once',
        text: '42 ÷ 6 asks how many 6s are in 42. The beads hold two things: the **answer** (or quotient) on the left, and the **remainder**, the part not yet shared out, on the right.',
        value: 42,
        beamLabels: [
          { text: 'answer', columnIndex: 2, columnCount: 2 },
          {
            text: 'remainder',
            columnIndex: 0,
            columnCount: 2,
            isSecondary: true,
          },
        ],
      },
      {
        kind: 'example',
        operands: [42, 6],
        texts: [
          'Set **42**, the number to share out. The 6 is the **divisor**, and it stays off the beads.',
          '6 doesn’t fit into the first digit, 4, so use both: 42 holds **seven** 6s. Set **7** one rod to the left of the 4.',
          'Seven 6s use up **42**. Take that away from the remainder, tens first.',
          'It looks like 700, but read only the answer part: **7**. The rods on its right are empty, so nothing remains.',
        ],
      },
      {
        kind: 'example',
        operands: [17, 5],
        texts: [
          'Not everything shares out evenly. Set **17**. The mark on the bar shows the rod where the answer will end.',
          '5 doesn’t fit into 1. In 17 it fits three times, as four would need 20. Set **3** one rod to the left.',
          'Three 5s use up **15**. Take it away, and see what stays behind.',
          'The **2** on the right is too small to make another 5. So 17 ÷ 5 is **3**, remainder **2**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [24, 4],
        text: 'Set the answer on the marked rod, then take away what it uses up.',
      },
      {
        kind: 'exercise',
        operands: [56, 7],
        text: 'Seven times what makes 56? Remember to take the 56 away.',
      },
      {
        kind: 'exercise',
        operands: [29, 3],
        text: 'This one has a remainder. Leave it on the right.',
      },
    ],
  },
  {
    id: 'div-two-columns-left',
    sectionId: 'div',
    title: 'One rod left, or two?',
    summary:
      'If the divisor fits the first digit, go two rods left. If not, go one.',
    practice: {
      skill: 'quotientTwoColumnsLeft',
      shapes: [
        [1, 1],
        [2, 1],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'Leave a gap',
        text: 'Sometimes the divisor fits into the very first digit. The product to take away then begins with “zero”, and that zero needs a rod. So the answer digit goes **two** rods to the left.',
        value: 8,
        highlightedColumns: [2],
      },
      {
        kind: 'example',
        operands: [8, 2],
        texts: [
          'Set **8** on the ones rod.',
          '2 fits into 8 four times. Skip a rod: the **4** goes two rods to the left of the 8.',
          'Take away “**zero eight**”, starting just right of the answer: nothing from the tens rod, 8 from the ones.',
          'The answer is **4**. It ends on the same rod as in the last lesson, which is just what the gap was for.',
        ],
      },
      {
        kind: 'example',
        operands: [72, 3],
        texts: [
          'Set **72**. This answer will have two digits, and you find them one at a time.',
          '3 fits into 7 twice. It fits, so the **2** goes two rods to the left of the 7.',
          'Two 3s are “**zero six**”. Take the 6 from the 7.',
          '12 remains, so go again. 3 doesn’t fit into 1, so this digit goes just **one** rod left. Set **4**.',
        ],
      },
      { kind: 'exercise', operands: [9, 3], text: 'It fits, so leave a gap.' },
      {
        kind: 'exercise',
        operands: [84, 4],
        text: 'Share out the 8 first, then the 4.',
      },
      {
        kind: 'exercise',
        operands: [65, 5],
        text: 'Ask “does it fit?” before each answer digit.',
      },
    ],
  },
  {
    id: 'div-long-quotients',
    sectionId: 'div',
    title: 'Longer answers and zeros',
    summary:
      'Place a digit, take its product away, and repeat. A skipped rod is a 0.',
    practice: { skill: 'longQuotient', shapes: [[3, 1]], problemCount: 5 },
    parts: [
      {
        kind: 'explanation',
        heading: 'Again and again',
        text: 'A long answer comes from repeating two things: **set** an answer digit, then **take away** its product. Stop when the remainder is smaller than the divisor.',
      },
      {
        kind: 'example',
        operands: [372, 3],
        texts: [
          'Set **372**. You will share out its hundreds, then its tens, then its ones.',
          null,
          null,
          '72 remains, and 3 fits into 7 twice. The **2** goes two rods to the left of the 7.',
          null,
          'Only 12 remains, which is exactly four 3s. Set **4** beside the 2.',
          null,
          'Three turns gave three digits, and nothing remains. The answer is **124**.',
        ],
      },
      {
        kind: 'example',
        operands: [824, 4],
        texts: [
          'Set **824**. Its answer has a 0 in it, and the beads will put that in for you.',
          null,
          null,
          '24 remains. 4 doesn’t fit into 2, so **6** goes one rod left of the 2. That leaves an empty rod in the answer.',
          null,
          'Read every rod of the answer, even the empty one: it is **206**, not 26.',
        ],
      },
      {
        kind: 'exercise',
        operands: [369, 3],
        text: 'Three answer digits, and the divisor fits every time.',
      },
      {
        kind: 'exercise',
        operands: [615, 3],
        text: 'Trust the rule, even if it leaves a rod empty.',
      },
      {
        kind: 'exercise',
        operands: [840, 6],
        text: 'The answer ends on the marked rod, so an empty rod there is a 0.',
      },
    ],
  },
];
