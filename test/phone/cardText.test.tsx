import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/cards/Artwork';
import { ALIGN_SHARE } from '@/rules/cards/box';
import { lineBox } from '@/rules/cards/text';

/** How far the italic 7 leans past its width, in multiples of the font size. */
const OVERHANG = 0.06;

// Android cuts ink at a text's padding, where iOS and a browser do not.
test.each(['left', 'center', 'right'])(
  'an italic score aligned %s is in its place, with its overhang inside the padding',
  align => {
    const line = { text: '87', face: 'score', size: 20, x: 50, y: 50, align };
    render(
      <Artwork
        drawing={{ lines: [line] }}
        size={{ w: 100, h: 100 }}
        unit={1}
      />,
    );
    const { left, width } = screen.root.props.style;
    const { padding, textAlign } = StyleSheet.flatten(
      screen.getByText('87').props.style,
    );
    const letters = lineBox(line);
    const spare = width - 2 * padding - letters.w;
    const before = spare * ALIGN_SHARE[textAlign];
    expect(left + padding + before).toBeCloseTo(letters.x);
    expect(spare - before).toBeGreaterThan(OVERHANG * line.size);
  },
);
