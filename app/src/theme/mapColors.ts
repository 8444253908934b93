import { useScheme } from './useScheme';

const daylight = {
  beyond: '#3f7d47',
  rough: '#55994f',
  mottle: '#2f6b3a',
  longGrass: '#6b9a4a',
  wood: '#2f6a3b',
  firstCut: '#6fb35c',
  fairway: '#86c968',
  stripe: '#ffffff',
  fringe: '#93d36f',
  green: '#b7ec8f',
  tee: '#a2dc7f',
  sand: '#f7ecc9',
  sandShade: '#cdb885',
  water: '#3f9bd8',
  shallows: '#86cdf0',
  bank: '#2d6a4f',
  path: '#d9d6c3',
  shadow: '#0b2a16',
  crowns: ['#1d5532', '#276238', '#22603f'],
  crownLights: ['#2f7543', '#438748', '#347e52'],
};

export type GroundColors = typeof daylight;

const dusk: GroundColors = {
  beyond: '#173522',
  rough: '#21492c',
  mottle: '#0d2416',
  longGrass: '#33502b',
  wood: '#132f1e',
  firstCut: '#31653a',
  fairway: '#3f7c45',
  stripe: '#ffffff',
  fringe: '#4e9350',
  green: '#6db866',
  tee: '#579e57',
  sand: '#cfc39c',
  sandShade: '#8f8158',
  water: '#1f5f91',
  shallows: '#4a8fbd',
  bank: '#10291f',
  path: '#7d8273',
  shadow: '#020a05',
  crowns: ['#11301e', '#173a23', '#133826'],
  crownLights: ['#1d482c', '#285430', '#205036'],
};

export function useGroundColors(): GroundColors {
  return useScheme() === 'dark' ? dusk : daylight;
}

/** What is drawn over the ground, the same on the drawing and on satellite imagery. */
export const MARKS = {
  line: '#ffffff',
  lineShadow: 'rgba(0, 0, 0, 0.22)',
  targetFill: 'rgba(255, 255, 255, 0.2)',
  creditFill: 'rgba(0, 0, 0, 0.45)',
  golfer: '#1a73e8',
  golferHalo: 'rgba(26, 115, 232, 0.25)',
  flag: '#ffd700',
  pin: '#d32f2f',
  slopeInk: '#14231a',
};

export const LABELS = {
  aim: { fill: '#ffffff', ink: '#004922' },
  water: { fill: '#0d4f7c', ink: '#ffffff' },
  sand: { fill: '#fbf0cd', ink: '#4a3b00' },
  note: { fill: '#0f3520', ink: '#ffffff' },
};

/** From level to steep: one colour more than there are slope bands. */
export const SLOPE_COLORS = ['#7fc4ec', '#8fdcc0', '#c4e88a', '#fbe577', '#fbb860', '#f5854f', '#e4575a'];
