import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { listAccessibilityProblems } from './accessibility';

const TARGET_STYLE = { minHeight: 48 };

test.each([
  {
    problem: 'View "Save": no role',
    control: <Pressable aria-label="Save" style={TARGET_STYLE} />,
  },
  {
    problem: 'button "": no label',
    control: (
      <Pressable role="button" style={TARGET_STYLE}>
        <Text>{'\uf101'}</Text>
      </Pressable>
    ),
  },
  {
    problem: 'TextInput "": no label',
    control: <TextInput placeholder="Email" style={TARGET_STYLE} />,
  },
  {
    problem: 'radio "Hindi": no "checked" state',
    control: <Pressable role="radio" aria-label="Hindi" style={TARGET_STYLE} />,
  },
  {
    problem: 'button "Back": target height is 40 dp, under 48',
    control: <Pressable role="button" aria-label="Back" style={{ height: 40 }} />,
  },
  {
    problem: 'button "Back": target width is 24 dp, under 48',
    control: <Pressable role="button" aria-label="Back" style={{ width: 24, height: 48 }} />,
  },
  {
    problem: '"0" is outside <Text>',
    control: (
      <Pressable role="button" aria-label="Inbox" style={TARGET_STYLE}>
        {0}
      </Pressable>
    ),
  },
])('reports $problem', ({ problem, control }) => {
  render(control);

  expect(listAccessibilityProblems()).toEqual([problem]);
});

test('counts text, padding and hitSlop toward the target height', () => {
  render(
    <Pressable role="button" hitSlop={4} style={{ paddingVertical: 10 }}>
      <Text style={{ lineHeight: 20 }}>Save</Text>
    </Pressable>,
  );

  expect(listAccessibilityProblems()).toEqual([]);
});
