// Cuts the three weights of Wanted Sans to Latin. Other scripts fall back to the system font.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCE = 'node_modules/wanted-sans/fonts';
const CODE_POINT_RANGES: [first: number, last: number][] = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2010, 0x2026],
  [0x2212, 0x2212],
];

const characters = CODE_POINT_RANGES.map(([first, last]) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index)),
).join('');

for (const weight of ['Medium', 'Bold', 'ExtraBold']) {
  const file = `WantedSans-${weight}.ttf`;
  const font = await subsetFont(await readFile(`${SOURCE}/ttf/${file}`), characters, {
    targetFormat: 'sfnt',
  });
  await writeFile(`public/fonts/${file}`, font);
}
await copyFile(`${SOURCE}/OFL.txt`, 'public/fonts/OFL.txt');
