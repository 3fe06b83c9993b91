import { renderHook } from '@testing-library/react-native';
import { useAppendedItemLayout } from '../../src/components/useAppendedItemLayout';

test.each([
  ['an item added at the end', 'abc', 1],
  ['an item added in the middle', 'acb', 0],
  ['reordered items', 'ba', 0],
  ['a longer page of other items', 'xyz', 0],
])('counts the appends in %s', (_name, nextIds, expectedCount) => {
  const onAppended = jest.fn();
  const { result, rerender } = renderHook(
    (ids: string) =>
      useAppendedItemLayout(
        [...ids].map(id => ({ id })),
        onAppended,
      ),
    { initialProps: 'ab' },
  );
  result.current({ nativeEvent: { layout: { height: 140 } } });

  rerender(nextIds);
  result.current({ nativeEvent: { layout: { height: 210 } } });

  expect(onAppended).toHaveBeenCalledTimes(expectedCount);
});
