import { Fragment } from 'react';

import { findMatchRanges } from '../../utils/textSearch';
import { Text, type TextProps } from '../ui';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  searchText: string;
}

export function HighlightedText({ text, searchText, ...textProps }: HighlightedTextProps) {
  const ranges = searchText === '' ? [] : findMatchRanges(text, searchText);
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text testID="search-match" variant={textProps.variant} tone="accent" weight="semibold">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}
