import type { Lesson } from '../../../domain/lessons/types';

export const SINGLE_COLUMN_LESSONS: Lesson[] = [
  {
    id: 'read-parts',
    sectionId: 'read',
    title: 'Rods, bar and beads',
    summary: 'A bead counts only when it is pushed to the bar.',
    parts: [
      {
        kind: 'explanation',
        heading: 'Welcome',
        text: 'This is a **soroban**, the Japanese abacus. Its beads slide up and down on **rods**, and one **bar** runs across them all.',
        labelledParts: ['column', 'beam'],
      },
      {
        kind: 'explanation',
        heading: 'Heaven and earth',
        text: 'Every rod has one **heaven bead** above the bar, worth **5**, and four **earth beads** below it, worth **1** each.',
        labelledParts: ['heaven', 'earth'],
      },
      {
        kind: 'guidedNumber',
        heading: 'Your first bead',
        text: ({ moveStyle }) =>
          `A bead counts only when it is pushed to the bar. On the far right is the **ones rod**. ${
            moveStyle === 'drag'
              ? 'Slide the marked bead up'
              : 'Tap the marked bead'
          }, using your thumb.`,
        value: 1,
      },
      {
        kind: 'guidedNumber',
        heading: 'And back',
        text: 'Now move it away from the bar with your index finger. It stops counting, and you are back at **0**.',
        startValue: 1,
        value: 0,
      },
      {
        kind: 'guidedNumber',
        heading: 'The heaven bead',
        text: 'The heaven bead lives above the bar, so it comes **down** to count. If you are ever unsure of a move, tap **Show me**.',
        value: 5,
      },
      {
        kind: 'guidedNumber',
        heading: 'Clearing',
        text: ({ isSwipeClearEnabled }) =>
          `To **clear** the soroban, move every bead away from the bar. ${
            isSwipeClearEnabled
              ? 'Follow the arrows, or swipe along the bar to clear it in one go.'
              : 'Follow the arrows: earth beads down, heaven bead up.'
          }`,
        startValue: 7,
        value: 0,
      },
      {
        kind: 'numberExercise',
        text: 'No arrows this time. On the ones rod, make one earth bead count.',
        value: 1,
      },
      {
        kind: 'reading',
        text: 'Just one bead is at the bar. What is it worth?',
        value: 5,
        choices: [0, 1, 4, 5],
      },
      {
        kind: 'numberExercise',
        text: 'Someone has left beads at the bar. Clear the soroban, ready for the next lesson.',
        startValue: 8,
        value: 0,
      },
    ],
  },
  {
    id: 'read-one-to-four',
    sectionId: 'read',
    title: 'Numbers 1 to 4',
    summary:
      'Your thumb raises earth beads, and your index finger lowers them.',
    parts: [
      {
        kind: 'explanation',
        heading: 'Counting earth beads',
        text: 'The numbers 1 to 4 need only earth beads. Three are pushed up to the bar here, so the rod shows **3**. The one left behind doesn’t count.',
        value: 3,
        highlightedColumns: [0],
      },
      {
        kind: 'guidedNumber',
        heading: 'One push',
        text: 'To **set** a number is to put it on the beads. Don’t go one by one: raise the **second** bead, and it takes the first along.',
        value: 2,
      },
      {
        kind: 'guidedNumber',
        heading: 'Thumb up',
        text: 'Raising earth beads is always the thumb’s job. Bring up the other two together, to make **4**.',
        startValue: 2,
        value: 4,
      },
      {
        kind: 'guidedNumber',
        heading: 'Finger down',
        text: 'Lowering is the index finger’s job. To leave just **1**, lower the second bead. The beads under it go too.',
        startValue: 4,
        value: 1,
      },
      {
        kind: 'numberExercise',
        text: 'Set **3** with a single push.',
        value: 3,
      },
      {
        kind: 'reading',
        text: 'Count only the beads pushed up to the bar. Which number is this?',
        value: 2,
        choices: [1, 2, 3, 4],
      },
      {
        kind: 'numberExercise',
        text: 'The rod shows 4. Change it to **2**.',
        startValue: 4,
        value: 2,
      },
      {
        kind: 'reading',
        text: 'Try to see this one at a glance, without counting.',
        value: 4,
        choices: [0, 3, 4, 5],
      },
    ],
  },
  {
    id: 'read-five-to-nine',
    sectionId: 'read',
    title: 'Numbers 5 to 9',
    summary: 'From 6 to 9, pinch the heaven bead and the earth beads together.',
    parts: [
      {
        kind: 'explanation',
        heading: 'Five and some more',
        text: 'The earth beads run out at 4, so bigger numbers use the heaven bead too. Read this rod as “5 and 2 more”: **7**.',
        value: 7,
        highlightedColumns: [0],
      },
      {
        kind: 'guidedNumber',
        heading: 'Five',
        text: 'For **5**, the heaven bead is enough. Your index finger moves it, both down and up.',
        value: 5,
      },
      {
        kind: 'guidedNumber',
        heading: 'Six',
        text: '**6** is 5 and 1 more. Keep the heaven bead where it is and raise one earth bead.',
        startValue: 5,
        value: 6,
      },
      {
        kind: 'guidedNumber',
        heading: 'The pinch',
        text: '**8** is 5 and 3. Move both at once, finger from above and thumb from below. This is a **pinch**. One after the other works too.',
        value: 8,
      },
      {
        kind: 'guidedNumber',
        heading: 'A full rod',
        text: 'Pinch all five beads to the bar. That is **9**, the most that one rod can hold.',
        value: 9,
      },
      {
        kind: 'numberExercise',
        text: 'Set **7**. How many earth beads join the heaven bead?',
        value: 7,
      },
      {
        kind: 'reading',
        text: 'Start from the heaven bead and count on. Which number is this?',
        value: 8,
        choices: [3, 4, 7, 8],
      },
      {
        kind: 'numberExercise',
        text: 'Turn this 9 into **6**.',
        startValue: 9,
        value: 6,
      },
      {
        kind: 'reading',
        text: 'Two beads are at the bar. What do they make together?',
        value: 6,
        choices: [2, 5, 6, 7],
      },
    ],
  },
];
