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
  beyond: '#204a2e',
  rough: '#2c6039',
  mottle: '#12301d',
  longGrass: '#416536',
  wood: '#193e27',
  firstCut: '#3d7c46',
  fairway: '#4e9553',
  stripe: '#ffffff',
  fringe: '#5fab5d',
  green: '#82cf76',
  tee: '#69b666',
  sand: '#ddd1a9',
  sandShade: '#9c8e63',
  water: '#246ca3',
  shallows: '#559dcb',
  bank: '#153527',
  path: '#949a89',
  shadow: '#020a05',
  crowns: ['#143823', '#1a4328', '#16412c'],
  crownLights: ['#225434', '#2f6238', '#265d3f'],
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
