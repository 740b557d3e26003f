import type { Lesson } from '../../../domain/lessons/types';

export const LONG_CARRY_LESSONS: Lesson[] = [
  {
    id: 'add-across-fifty',
    sectionId: 'add',
    title: 'Up through 50',
    summary: 'A carry onto a 4 is just 4 + 1: add 5 and take away 4.',
    practice: {
      skill: 'addAcrossFifty',
      shapes: [
        [2, 1],
        [2, 2],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'No bead to carry',
        text: 'In the forties, the tens rod has no earth bead left for a carry. But a carry is only “add 1”, and you can already do **4 + 1**: add 5, take away 4.',
        value: 48,
        highlightedColumns: [1],
      },
      {
        kind: 'example',
        operands: [48, 4],
        texts: [
          'Set **48**, just short of fifty.',
          'On the ones rod, take away 4’s friend of ten, **6**. Then carry: on the tens rod, heaven bead down and four earth beads down.',
        ],
      },
      {
        kind: 'example',
        operands: [26, 27],
        texts: [
          'Sometimes the 4 only turns up along the way. Set **26**.',
          'Add **2** tens. Now the tens rod shows 4, with the 7 still to come.',
          'The ones rod needs five and ten together: **+2**, **−5**. Finish that first, then carry into the 4.',
        ],
      },
      {
        kind: 'exercise',
        operands: [49, 1],
        text: 'Every bead on both rods moves, just to add 1.',
      },
      {
        kind: 'exercise',
        operands: [43, 9],
        text: 'Ones rod first, then the carry.',
      },
      {
        kind: 'exercise',
        operands: [35, 15],
        text: 'Watch the tens rod fill up.',
      },
      {
        kind: 'exercise',
        operands: [146, 8],
        text: 'Going through 150 is no different.',
      },
    ],
  },
  {
    id: 'sub-across-fifty',
    sectionId: 'sub',
    title: 'Down through 50',
    summary: 'A borrow from a 5 is just 5 − 1: add 4 and take away 5.',
    practice: {
      skill: 'subAcrossFifty',
      shapes: [
        [2, 1],
        [2, 2],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'No bead to borrow',
        text: 'In the fifties, the tens rod holds only its heaven bead. To borrow one ten from it, do **5 − 1** there: raise four earth beads, then the heaven bead.',
        value: 52,
        highlightedColumns: [1],
      },
      {
        kind: 'example',
        operands: [52, 4],
        texts: [
          'Set **52**.',
          'Borrow first, turning the 5 on the tens rod into **4**. Then pinch your change, **6**, onto the ones rod.',
        ],
      },
      {
        kind: 'example',
        operands: [73, 26],
        texts: [
          'Here the 5 is hiding inside a 7. Set **73**.',
          'Take away **2** tens, and only the heaven bead is left on that rod.',
          '3 can’t give 6, so borrow from the 5. Then add the change, 4, as **+5** and **−1**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [50, 1],
        text: 'Which number comes just before fifty?',
      },
      {
        kind: 'exercise',
        operands: [55, 8],
        text: 'Finish the borrow before you add the change.',
      },
      {
        kind: 'exercise',
        operands: [81, 33],
        text: 'Look at the tens rod again after your first move.',
      },
      {
        kind: 'exercise',
        operands: [254, 7],
        text: 'The hundreds rod has nothing to do.',
      },
    ],
  },
  {
    id: 'add-across-nines',
    sectionId: 'add',
    title: 'Carrying through 9s',
    summary:
      'A carry clears each 9 in its way, and lands on the first rod with room.',
    practice: {
      skill: 'addAcrossColumns',
      shapes: [
        [2, 1],
        [2, 2],
        [3, 1],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'A full neighbour',
        text: 'A rod that shows 9 has no room for a carry. 9 and 1 make ten, so that rod **clears** and passes the carry on to its left, like falling dominoes.',
        value: 98,
        highlightedColumns: [2, 1],
      },
      {
        kind: 'example',
        operands: [98, 5],
        texts: [
          'Set **98**, with two pinches.',
          'Take away 5’s friend, **5**. The tens rod is full, so clear it, and put the carry on the **hundreds** rod.',
        ],
      },
      {
        kind: 'example',
        operands: [995, 7],
        texts: [
          'Now for a longer row of dominoes. Set **995**.',
          'Take away 7’s friend, 3, as **+2** and **−5**. Clear one 9, then the next. The carry lands on the **thousands** rod.',
        ],
      },
      {
        kind: 'exercise',
        operands: [99, 1],
        text: 'When you finish, a single bead will be at the bar.',
      },
      { kind: 'exercise', operands: [94, 8], text: 'Friend, clear, carry.' },
      {
        kind: 'exercise',
        operands: [57, 46],
        text: 'There is no 9 yet, but wait until you have added the tens.',
      },
      {
        kind: 'exercise',
        operands: [397, 6],
        text: 'The carry stops at the first rod that has room.',
      },
    ],
  },
  {
    id: 'sub-across-zeros',
    sectionId: 'sub',
    title: 'Borrowing through 0s',
    summary:
      'Borrow from the nearest rod that has beads, and turn each 0 on the way into 9.',
    practice: {
      skill: 'subAcrossColumns',
      shapes: [
        [3, 1],
        [3, 2],
      ],
      problemCount: 10,
    },
    parts: [
      {
        kind: 'explanation',
        heading: 'An empty neighbour',
        text: 'An empty tens rod has nothing to lend, so go further left and borrow a **hundred**. That is ten tens. You need only one, so leave the other **9** on the tens rod.',
        value: 102,
        highlightedColumns: [2, 1],
      },
      {
        kind: 'example',
        operands: [102, 4],
        texts: [
          'Set **102**, skipping the tens rod.',
          'Lower the hundred. Pinch **9** onto the tens rod. Then add 4’s friend, **6**, on the ones rod.',
        ],
      },
      {
        kind: 'example',
        operands: [1006, 7],
        texts: [
          'Set **1,006**. Now two empty rods are in the way.',
          'Borrow the thousand. On your way back to the right, make each 0 a **9**. Last of all, add 7’s friend, **3**.',
        ],
      },
      {
        kind: 'exercise',
        operands: [100, 1],
        text: 'One bead leaves, and ten arrive.',
      },
      {
        kind: 'exercise',
        operands: [105, 8],
        text: 'Borrow, fill with 9, add the friend.',
      },
      {
        kind: 'exercise',
        operands: [132, 35],
        text: 'Taking the tens away will leave a 0 in your path.',
      },
      {
        kind: 'exercise',
        operands: [403, 6],
        text: 'You need only one of the four hundreds.',
      },
    ],
  },
];
