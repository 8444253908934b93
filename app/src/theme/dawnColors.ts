/** The course at first light, behind the sign-in form. The same by day and by night. */
export const DAWN = {
  skyTop: '#00391a',
  skyFoot: '#0d7a45',
  sun: '#ffd700',
  glow: '#d9e86a',
  farHill: '#2f9a5d',
  midHill: '#16804a',
  nearHill: '#3c9b50',
  tree: '#04522a',
  treeLight: '#0b6a38',
  fairway: '#6cc268',
  mowing: '#7fd076',
  green: '#a9e894',
  sand: '#f6ebc8',
  flagstick: '#ffffff',
};
