const light = {
  surface: '#FFFFFF',
  ground: '#F5F6F8',
  hover: '#EFF1F4',
  line: '#DFE3E8',
  /** The outline of what takes input. */
  edge: '#8B939F',
  text: '#111418',
  secondary: '#434A54',
  action: '#0B47A8',
  actionHover: '#083680',
  actionTint: '#EAF1FD',
  done: '#0B5D2A',
  doneTint: '#E9F7EE',
  waiting: '#5C3D00',
  waitingTint: '#FFF1C2',
  problem: '#A11212',
  problemTint: '#FEF1F1',
  scrim: '#11141866',
  shadow: '#11141829',
};

type Palette = typeof light;

const dark: Palette = {
  surface: '#14171C',
  ground: '#0D0F13',
  hover: '#1F242C',
  line: '#2A3039',
  edge: '#5F6977',
  text: '#F2F4F7',
  secondary: '#B4BCC8',
  action: '#9CC2FF',
  actionHover: '#BDD6FF',
  actionTint: '#14233D',
  done: '#86DFA4',
  doneTint: '#10281A',
  waiting: '#FFD978',
  waitingTint: '#33280A',
  problem: '#FFABA5',
  problemTint: '#391616',
  scrim: '#000000A6',
  shadow: '#00000099',
};

export const PALETTES = { light, dark };

export const TONES = {
  neutral: { ink: 'secondary', tint: 'hover' },
  action: { ink: 'action', tint: 'actionTint' },
  done: { ink: 'done', tint: 'doneTint' },
  waiting: { ink: 'waiting', tint: 'waitingTint' },
  problem: { ink: 'problem', tint: 'problemTint' },
} as const;

export type Tone = keyof typeof TONES;
/** A colour for text and icons. `surface` is for what stands on `action`. */
export type Ink = 'text' | 'surface' | (typeof TONES)[Tone]['ink'];

/** For drawing on a photo or on paper, and so the same in light and dark. */
export const PENS = { red: '#FF2D20', yellow: '#FFD60A', blue: '#0A84FF', black: light.text };

export const OFFICE_WIDTH_MIN = 800;

const font = (fontSize: number, lineHeight: number) => ({ fontSize, lineHeight });

const site = {
  type: { display: font(48, 56), title: font(28, 34), heading: font(20, 26), body: font(17, 24), small: font(15, 20) },
  size: { control: 56, row: 64, bar: 64, icon: 24, smallIcon: 18, radius: 12, inset: 12, gutter: 16 },
};

const office: typeof site = {
  type: { display: font(32, 40), title: font(20, 28), heading: font(14, 20), body: font(14, 20), small: font(12, 16) },
  size: { control: 32, row: 36, bar: 56, icon: 16, smallIcon: 14, radius: 6, inset: 8, gutter: 24 },
};

export const space = (steps: number): number => steps * 4;

function theme(scheme: keyof typeof PALETTES, isOffice: boolean) {
  const color = PALETTES[scheme];
  return { scheme, isOffice, color, shadow: `0 8px 28px ${color.shadow}`, ...(isOffice ? office : site) };
}

export type Theme = ReturnType<typeof theme>;

export const THEMES = {
  light: { site: theme('light', false), office: theme('light', true) },
  dark: { site: theme('dark', false), office: theme('dark', true) },
};
