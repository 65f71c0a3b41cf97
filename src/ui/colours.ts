export const darkColours = {
  ground: '#0E1116',
  card: '#1A1F28',
  field: '#272E3A',
  /** Behind figures. */
  well: '#0E1116',
  line: '#2B3340',
  outline: '#7C8698',
  scrim: 'rgba(0, 0, 0, 0.6)',
  /** Of what floats above the screen. */
  raised: '#272E3A',
  shadow: '0 6px 20px rgba(0, 0, 0, 0.5)',
  text: '#F2F4F7',
  muted: '#98A2B3',
  /** A fill. Text, icons and thin marks take `accentInk`, which also reads on a light ground. */
  accent: '#C8F250',
  onAccent: '#10140A',
  accentInk: '#C8F250',
  accentSoft: '#2B361B',
  record: '#FFC24B',
  recordSoft: '#382E19',
  danger: '#FF8F87',
  dangerSoft: '#3A1F22',
  figureSkin: '#F2F4F7',
  figureSkinFar: '#98A2B3',
  figureShirt: '#C8F250',
  figureShorts: '#667085',
  figureShortsFar: '#475063',
  figureApparatus: '#566073',
  figureLoad: '#8892A4',
  figureBand: '#FF8A65',
};

export type Colours = typeof darkColours;

export const lightColours: Colours = {
  ground: '#F4F6F8',
  card: '#FFFFFF',
  field: '#E6EAEF',
  well: '#EEF1F4',
  line: '#DFE3EA',
  outline: '#7C8698',
  scrim: 'rgba(14, 17, 22, 0.45)',
  raised: '#FFFFFF',
  shadow: '0 6px 20px rgba(14, 17, 22, 0.18)',
  text: '#12161D',
  muted: '#566073',
  accent: '#BDEB3A',
  onAccent: '#10140A',
  accentInk: '#426B00',
  accentSoft: '#E8F7C2',
  record: '#8F5600',
  recordSoft: '#FFF0CC',
  danger: '#B42318',
  dangerSoft: '#FDE8E6',
  figureSkin: '#2B3340',
  figureSkinFar: '#7C8698',
  figureShirt: '#84B814',
  figureShorts: '#566073',
  figureShortsFar: '#98A2B3',
  figureApparatus: '#A5AEBC',
  figureLoad: '#667085',
  figureBand: '#E2582B',
};

/** The colours that text and icons may take. */
export type Tone = 'text' | 'muted' | 'accentInk' | 'onAccent' | 'record' | 'danger';

/** The colours of real things, which are the same in both themes. */
export const swatches = {
  yellow: '#F5C518',
  orange: '#F2801F',
  red: '#E5423A',
  purple: '#9A5CF0',
  blue: '#3B82F6',
  green: '#2FB457',
  grey: '#98A2B3',
  black: '#05070A',
};
