import { buildDeepLink, parseDeepLink } from '../src/navigation/deepLinks';

const SECTION = { name: 'SectionReader', params: { actId: 'a1', sectionId: 's2' } } as const;

test("a link uses the app's scheme", () => {
  expect(buildDeepLink(SECTION)).toBe('pairvi://acts/a1/sections/s2');
});

test.each([
  'pairvi://acts/a1/sections/s2',
  'pairvi:///acts/a1/sections/s2',
  'exp://example.test:8081/--/acts/a1/sections/s2',
  'pairvi://acts/a1/sections/s2?sectionId=other',
])('%s opens the section', (url) => {
  expect(parseDeepLink(url)).toEqual(SECTION);
});

test.each(['pairvi://', 'pairvi://EditorHome', 'pairvi://advocates/%E0', 'pairvi://advocates/..'])(
  '%s opens nothing',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
