import fc from 'fast-check';
import { getLesson, LESSONS } from '../../src/content/lessons/lessons';
import {
  createLessonPlan,
  generateDrillProblems,
  listTaughtSkills,
} from '../../src/domain/lessons/lessonDrill';
import { listRequiredSkills } from '../../src/domain/lessons/skills';
import { formatProblem } from '../../src/domain/problems/formatProblem';
import { getRemainder } from '../../src/domain/problems/operands';
import { createRandom } from '../../src/domain/random';
import { getRequiredColumnCount } from '../../src/domain/solver/solveProblem';

const RUN_OPTIONS = { numRuns: 25 };

function assertDrills(lesson, assertProblems) {
  fc.assert(
    fc.property(fc.nat(), seed => {
      assertProblems(
        generateDrillProblems(LESSONS, lesson, createRandom(seed)),
      );
    }),
    RUN_OPTIONS,
  );
}

describe.each(LESSONS.filter(({ practice }) => practice))(
  'the drill of $id',
  lesson => {
    test('needs its skill and no later one', () => {
      const taughtSkills = listTaughtSkills(LESSONS, lesson);
      assertDrills(lesson, problems => {
        for (const skills of problems.map(listRequiredSkills)) {
          expect(skills).toContain(lesson.practice.skill);
          expect(taughtSkills).toEqual(expect.arrayContaining(skills));
        }
      });
    });

    test('fills its session with distinct problems', () => {
      assertDrills(lesson, problems => {
        expect(new Set(problems.map(formatProblem)).size).toBe(
          createLessonPlan(lesson).setup.problemCount,
        );
      });
    });

    test('has only problems that a session allows', () => {
      const minOperand = ['mul', 'div'].includes(lesson.sectionId) ? 2 : 1;
      assertDrills(lesson, problems => {
        for (const problem of problems) {
          expect(
            Math.min(...problem.operands.map(Math.abs)),
          ).toBeGreaterThanOrEqual(minOperand);
          expect(problem.answer).toBeGreaterThan(0);
          expect(getRequiredColumnCount(problem)).toBeLessThanOrEqual(7);
          expect(
            problem.operation === 'div' && getRemainder(problem),
          ).toBeFalsy();
        }
      });
    });
  },
);

test('the first addition drill moves earth beads only', () => {
  assertDrills(getLesson('add-earth-beads'), problems => {
    for (const { operands } of problems) {
      expect((operands[0] % 5) + operands[1]).toBeLessThan(5);
    }
  });
});

test('a constant random source still fills the drill', () => {
  const lesson = getLesson('div-trying-nine');
  expect(generateDrillProblems(LESSONS, lesson, () => 0)).toHaveLength(5);
});

test('exactly the arithmetic lessons have a drill', () => {
  expect(LESSONS.filter(createLessonPlan)).toEqual(
    LESSONS.filter(({ sectionId }) => sectionId !== 'read'),
  );
});
