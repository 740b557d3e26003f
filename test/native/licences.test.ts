import { dependencies } from '../../package.json';
import { LICENCE_NOTICES } from '../../src/content/licences';

test('every production dependency has a licence notice', () => {
  expect(LICENCE_NOTICES.map(notice => notice.name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});
