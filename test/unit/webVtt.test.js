import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toWebVtt } from '../../backend/src/publishing/media/webVtt';

const EXPECTED_VTT = `WEBVTT

00:00:01.000 --> 00:00:02.500
Inhale

00:00:03.000 --> 00:00:04.000
Exhale
`;

test.each([
  [
    'SRT',
    '1\n00:00:01,000 --> 00:00:02,500\nInhale\n\n2\n00:00:03,000 --> 00:00:04,000\nExhale',
  ],
  [
    'SRT out of order, styled, with short times and no gaps',
    '2\n0:0:3-->0:0:4 X1:40\n{\\an8}Exhale\n1\n0:00:01.0 --> 0:00:02,5\n<font color="red">Inhale</font>',
  ],
  [
    'WebVTT with headers, notes, names and settings',
    'WEBVTT - class\nKind: captions\n\nSTYLE\n::cue { color: red }\n\nfirst\n00:01.000 --> 00:02.500 line:0\n \nInhale\n\nNOTE check\n\n00:02.500 --> 00:03.000\n\nlast one\n00:03.000 --> 00:04.000\nExhale\n\nNOTE end',
  ],
])('%s becomes plain WebVTT', (_name, captions) => {
  expect(toWebVtt(captions)).toBe(EXPECTED_VTT);
});

test('cue text that resembles a cue number or a NOTE block is preserved', () => {
  const lines = fc.array(
    fc.constantFrom('3', 'NOTE how it feels', 'STYLE', '¿Cómo estás?'),
    { minLength: 1, maxLength: 3 },
  );
  fc.assert(
    fc.property(
      fc.array(lines, { minLength: 1, maxLength: 9 }),
      fc.constantFrom('', 'WEBVTT\n\n'),
      (cues, header) => {
        const blocks = cues.map(
          (cueLines, index) =>
            `${index + 1}\n00:00:0${index}.000 --> 00:00:0${index}.900\n${cueLines.join('\n')}`,
        );
        const [, ...outputCues] = toWebVtt(header + blocks.join('\n\n'))
          .trim()
          .split('\n\n');
        expect(outputCues.map(cue => cue.split('\n').slice(1))).toEqual(cues);
      },
    ),
    { seed: 6 },
  );
});

test('markup characters in cue text are escaped', () => {
  expect(
    toWebVtt('00:01,000 --> 00:02,000\n<i>in</i> < out & rest --> sleep'),
  ).toContain('<i>in</i> &lt; out &amp; rest --&gt; sleep');
});

test('a malformed timing is rejected with its line number', () => {
  expect(() =>
    toWebVtt(EXPECTED_VTT.replace('03.000 -->', '03.000 ->')),
  ).toThrow('line 6');
});
