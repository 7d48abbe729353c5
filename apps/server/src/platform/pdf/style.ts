export const mm = (length: number): number => (length * 72) / 25.4;

export const INK = { text: '#111418', secondary: '#434A54', line: '#D3D8DF' };

export interface Style {
  size: number;
  weight: 'regular' | 'bold';
  color: string;
}

const style = (size: number, weight: Style['weight'] = 'regular', color = INK.text): Style => ({ size, weight, color });

export const STYLES = {
  firm: style(15, 'bold'),
  heading: style(17, 'bold'),
  title: style(11, 'bold'),
  address: style(10.5),
  body: style(9.5),
  strong: style(9.5, 'bold'),
  aside: style(9, 'regular', INK.secondary),
  value: style(9),
  columnHead: style(8.5, 'bold', INK.secondary),
  small: style(8.25, 'regular', INK.secondary),
  fine: style(7, 'regular', INK.secondary),
  watermark: style(110, 'bold', '#E9ECF0'),
};

export const lineHeight = ({ size }: Style): number => size * 1.32;

/** The margins of DIN 5008. */
export const LEFT = mm(25);
export const RIGHT_MARGIN = mm(20);
