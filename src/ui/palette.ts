// Apart from the theme, so that the native projects' configuration can read it in Node.

export const light = {
  background: '#F5F6F4',
  card: '#FFFFFF',
  line: '#E1E5E2',
  /** The edge of a control that has no label of its own inside it: 3:1 on a card. */
  outline: '#858F8B',
  text: '#16201D',
  muted: '#5A6662',
  accent: '#0B6E5C',
  onAccent: '#FFFFFF',
  softAccent: '#E2F1EC',
  danger: '#B3261E',
  softDanger: '#FBEAE8',
  warning: '#805200',
  softWarning: '#FCF1DA',
  scrim: 'rgba(8, 12, 11, 0.48)',
};

export type Colors = typeof light;

export const dark: Colors = {
  background: '#0F1413',
  card: '#1A211F',
  line: '#2A3330',
  outline: '#6B7873',
  text: '#ECF1EF',
  muted: '#9BA8A3',
  accent: '#5FD4B8',
  onAccent: '#06231C',
  softAccent: '#17332C',
  danger: '#FF9C92',
  softDanger: '#3A1D1A',
  warning: '#F0C36B',
  softWarning: '#33290F',
  scrim: 'rgba(0, 0, 0, 0.64)',
};
