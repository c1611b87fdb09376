import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import cases from '../../../test/fixtures/textInputCases.json';
import { parseVideoLink, parseYouTubeLink } from './videoLinks';

const PROPERTY_OPTIONS = { seed: 21_03, numRuns: 1000 };
const ID = 'Ab3_dE-6gH9';

describe('parseYouTubeLink', () => {
  test.each(cases.filter(testCase => testCase.field === 'videoLink'))(
    '$note',
    ({ input, expected }) => {
      expect(parseYouTubeLink(input)).toEqual(expected);
    },
  );

  test.each([
    [`youtu.be/${ID}`, 0],
    [`Youtube.com/watch?v=${ID}`, 0],
    [`HTTP://M.YOUTUBE.COM/watch?v=${ID}&t=1h2m3s`, 3723],
    [`https://music.youtube.com/watch?v=${ID}&t=nonsense`, 0],
    [`https://youtube.com/shorts/${ID}?feature=share`, 0],
    [`https://www.youtube-nocookie.com/embed/${ID}?start=12`, 12],
    [`https://www.youtube.com/watch?v=${ID}#t=2m`, 120],
    [`Schau mal (https://youtu.be/${ID}?t=7).`, 7],
    [`«https://youtu.be/${ID}»`, 0],
    [`شوف:https://youtu.be/${ID}،حلو`, 0],
    [`https://example.org/a and https://youtu.be/${ID}`, 0],
  ])('reads %s', (input, startSeconds) => {
    expect(parseYouTubeLink(input)).toEqual({ videoId: ID, startSeconds });
  });

  test.each([
    '',
    ID,
    `https://youtu.be/${ID}X`,
    `https://notyoutube.com/watch?v=${ID}`,
    `https://youtube.com@example.org/watch?v=${ID}`,
    `https://example.org/youtu.be/${ID}`,
    'https://www.youtube.com/embed/videoseries?list=PL1',
    'https://www.youtube.com/@channel',
  ])('rejects "%s"', input => {
    expect(parseYouTubeLink(input)).toBeNull();
  });

  test('reads any id, including one that ends in punctuation', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\w-]{11}$/), videoId => {
        expect(parseYouTubeLink(`(https://youtu.be/${videoId}).`)?.videoId).toBe(videoId);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('parseVideoLink', () => {
  test('drops the tracking parameters of a YouTube link', () => {
    expect(parseVideoLink(`https://youtu.be/${ID}?si=sharer`)?.url).toBe(
      `https://www.youtube.com/watch?v=${ID}`,
    );
  });

  test('keeps the query of a file link, which may hold its signature', () => {
    expect(parseVideoLink(' https://cdn.example.org/Govend.MP4?token=a%2Fb= ')).toMatchObject({
      kind: 'file',
      url: 'https://cdn.example.org/Govend.MP4?token=a%2Fb=',
      hostname: 'cdn.example.org',
    });
  });

  test.each([
    'http://example.org/clip.mp4',
    'https://example.org/page',
    'https://name:secret@example.org/clip.mp4',
    'https://192.168.1.1/clip.mp4',
    'https://localhost/clip.mp4',
    'file:///clip.mp4',
  ])('rejects %s', input => {
    expect(parseVideoLink(input)).toBeNull();
  });

  test('accepts its own output unchanged', () => {
    const link = fc.webUrl({ validSchemes: ['https'] }).map(url => `${url}/clip.mp4`);
    fc.assert(
      fc.property(fc.oneof(link, fc.string({ unit: 'binary' })), input => {
        const url = parseVideoLink(input)?.url;
        expect(parseVideoLink(url ?? '')?.url).toBe(url);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
