import { render, screen } from '@testing-library/react-native';
import { PassageCard } from '../src/components/acts/PassageCard';
import { initializeTranslations } from '../src/i18n';

const SNIPPET = '1(a): Bailable\n1(b): Non-bailable';

beforeEach(async () => {
  await initializeTranslations();
  render(
    <PassageCard
      isClassification
      actTitle="Penal Act, 2023"
      actStatus="in_force"
      provision="1"
      heading="Mischief"
      headingHighlights={[]}
      snippet={SNIPPET}
      onPress={jest.fn()}
    />,
  );
});

test('a classification is not truncated', () => {
  expect(screen.getByText(SNIPPET).props.numberOfLines).toBeUndefined();
});

test("a classification is in the card's accessible name", () => {
  expect(screen.getByLabelText(/1\(b\): Non-bailable$/)).toBeVisible();
});
