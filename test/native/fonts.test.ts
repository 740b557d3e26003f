import { basename } from 'node:path';

import { listFiles, readBytes, readPlist, readText } from './projectFiles';

const fontNames = listFiles('assets/fonts', /\.ttf$/).map(path =>
  basename(path),
);

test.each(fontNames)('Android has a current copy of %s', fontName => {
  const linkedFont = readBytes(`android/app/src/main/assets/fonts/${fontName}`);

  expect(linkedFont.equals(readBytes(`assets/fonts/${fontName}`))).toBe(true);
});

test.each(fontNames)('iOS bundles %s', fontName => {
  expect(readText('ios/Pachi.xcodeproj/project.pbxproj')).toContain(
    `${fontName} in Resources */,`,
  );
});

test('iOS registers the text fonts and the icon font', () => {
  const { UIAppFonts } = readPlist('ios/Pachi/Info.plist');

  expect(new Set(UIAppFonts)).toEqual(
    new Set([...fontNames, 'MaterialDesignIcons.ttf']),
  );
});
