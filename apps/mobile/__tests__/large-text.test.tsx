import { Picker } from '@react-native-picker/picker';
import { renderHook, screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { TermField } from '@/components/calculator/term-field';
import { SlotRow } from '@/components/kyc/slot-row';
import { IconBadge } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { renderInApp } from './support/render';

function setFontScale(fontScale: number, width = 390) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale, width } });
}

test.each([
  [1, '2 months (61 days)'],
  [2, '2 months'],
])('at font scale %d, the first term is labelled "%s"', (fontScale, expected) => {
  setFontScale(fontScale);
  renderInApp(<TermField termMonths={2} onChange={jest.fn()} />);
  const [firstItem] = screen.UNSAFE_getByType(Picker).props.children;
  expect(firstItem.props.label).toBe(expected);
});

test.each([
  [1, 1],
  [2, 0],
])("at font scale %d, a photo row's thumbnail count is %d", async (fontScale, expected) => {
  setFontScale(fontScale);
  const slot = { kind: 'selfie', monthCovered: null } as const;
  renderInApp(<SlotRow state={{ slot, status: 'missing' }} label="Selfie" />);
  await screen.findByText('Selfie');
  expect(screen.UNSAFE_queryAllByType(IconBadge)).toHaveLength(expected);
});

test.each([
  [1, ['Content']],
  [2, ['Title', 'Content', 'Footer']],
])('at font scale %d, a sheet scrolls %j', (fontScale, expected) => {
  setFontScale(fontScale);
  renderInApp(
    <Sheet title="Title" onClose={jest.fn()} footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Sheet>,
  );
  const texts = within(screen.UNSAFE_getByType(ScrollView)).getAllByText(/^\w+$/);
  expect(texts.map(({ props }) => props.children)).toEqual(expected);
});

test.each([
  [1, 320, false],
  [1.3, 320, true],
  [1.3, 360, false],
  [1.5, 430, true],
])('font scale %d at width %d is large text: %s', (fontScale, width, expected) => {
  setFontScale(fontScale, width);
  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});
