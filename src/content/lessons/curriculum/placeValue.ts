import type { Lesson } from '../../../domain/lessons/types';

export const PLACE_VALUE_LESSONS: Lesson[] = [
  {
    id: 'read-tens',
    sectionId: 'read',
    title: 'Tens and ones',
    summary: 'Each digit has its own rod, and you set them from left to right.',
    parts: [
      {
        kind: 'explanation',
        heading: 'A second rod',
        text: 'One rod stops at 9. To go further, use the next rod to the left: the **tens rod**. Each earth bead there is worth **10**.',
        value: 10,
        highlightedColumns: [1],
        beamLabels: [
          { text: 'tens', columnIndex: 1 },
          { text: 'ones', columnIndex: 0 },
        ],
      },
      {
        kind: 'guidedNumber',
        heading: 'Three tens',
        text: '**30** is 3 tens and no ones. Raise three earth beads on the tens rod, and leave the ones rod empty.',
        value: 30,
      },
      {
        kind: 'guidedNumber',
        heading: 'Left to right',
        text: 'Each digit gets a rod of its own. Set **24** in the order you say it: twenty first, then four.',
        value: 24,
        beamLabels: [
          { text: '20', columnIndex: 1 },
          { text: '4', columnIndex: 0 },
        ],
      },
      {
        kind: 'explanation',
        heading: 'Same beads, new worth',
        text: 'Both rods show a 5. On the tens rod the heaven bead is worth **50**, so together they make **55**.',
        value: 55,
        beamLabels: [
          { text: '50', columnIndex: 1 },
          { text: '5', columnIndex: 0 },
        ],
      },
      {
        kind: 'guidedNumber',
        heading: 'Pinching tens',
        text: 'The moves are the same on every rod. For **72**, pinch 7 on the tens rod, then raise 2 on the ones rod.',
        value: 72,
      },
      { kind: 'numberExercise', text: 'Set **41**, tens first.', value: 41 },
      {
        kind: 'reading',
        text: 'Read the tens rod, then the ones rod. Which number is this?',
        value: 36,
        choices: [31, 36, 63, 81],
      },
      {
        kind: 'numberExercise',
        text: 'Set **68**. Each rod takes one pinch.',
        value: 68,
      },
      {
        kind: 'reading',
        text: 'Look at which rod these beads are on. What do they show?',
        value: 70,
        choices: [7, 20, 52, 70],
      },
    ],
  },
  {
    id: 'read-large-numbers',
    sectionId: 'read',
    title: 'Big numbers and zeros',
    summary:
      'Each rod is worth ten times the one on its right, and an empty rod is a 0.',
    parts: [
      {
        kind: 'explanation',
        heading: 'More rods',
        text: 'Each rod is worth ten times the one on its right. After the tens rod come the **hundreds rod** and the **thousands rod**.',
        value: 1111,
        beamLabels: [
          { text: '1,000', columnIndex: 3 },
          { text: '100', columnIndex: 2 },
          { text: '10', columnIndex: 1 },
          { text: '1', columnIndex: 0 },
        ],
      },
      {
        kind: 'explanation',
        heading: 'Place value',
        text: 'These three rods look alike, but their places give them different values. **777** is **700**, **70** and **7**.',
        value: 777,
        beamLabels: [
          { text: '700', columnIndex: 2 },
          { text: '70', columnIndex: 1 },
          { text: '7', columnIndex: 0 },
        ],
      },
      {
        kind: 'guidedNumber',
        heading: 'Three digits',
        text: 'Count the digits to find where to begin. **352** has three, so start on the third rod from the right.',
        value: 352,
      },
      {
        kind: 'guidedNumber',
        heading: 'Zero',
        text: 'There is no bead for 0: an empty rod says it. For **406**, set the 4, skip the tens rod, then set the 6.',
        value: 406,
      },
      {
        kind: 'explanation',
        heading: 'Groups of three',
        text: ({ areUnitMarksVisible }) =>
          `${
            areUnitMarksVisible
              ? 'A dot on the bar marks every third rod'
              : 'Take the rods in threes from the right'
          }: ones, **thousands**, **millions**. The commas in a number do the same job. This is **1,025,000**.`,
        value: 1025000,
        highlightedColumns: [6, 3, 0],
      },
      {
        kind: 'guidedNumber',
        heading: 'Thousands',
        text: 'The digit just before the comma goes on the thousands rod, fourth from the right. Set **2,050**.',
        value: 2050,
      },
      {
        kind: 'numberExercise',
        text: 'Set **813**, from left to right.',
        value: 813,
      },
      {
        kind: 'reading',
        text: 'Don’t miss the empty rod. Which number is this?',
        value: 507,
        choices: [57, 502, 507, 570],
      },
      {
        kind: 'numberExercise',
        text: 'Set **4,090**. Two of its rods stay empty.',
        value: 4090,
      },
      {
        kind: 'reading',
        text: 'Find the thousands rod first, then read to the right.',
        value: 6102,
        choices: [1602, 6102, 6120],
      },
    ],
  },
];
