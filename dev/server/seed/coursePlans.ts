// Three invented courses. Positions are metres east and north of the clubhouse.
import type { Point } from '@parlark/rules/distance/point';

export type Spot = [east: number, north: number];
type RatingAndSlope = [rating: number, slope: number];

export interface CoursePlan {
  name: string;
  city: string;
  clubhouse: Point;
  /** Each hole's line of play. It has a point for the tee, the green, and each landing between, so they give its par. */
  lines: Spot[][];
  strokeIndexes: { men: number[]; women: number[] };
  /** `share` is how much of each hole's full length the tee plays. */
  tees: { name: string; share: number; men?: RatingAndSlope; women?: RatingAndSlope }[];
  ponds: [...Spot, radius: number][];
  stream: Spot[];
  /** From 0 to 1. */
  woodedness: number;
  sandiness: number;
}

// prettier-ignore
export const COURSE_PLANS = {
  heronPoint: {
    name: 'Heron Point',
    city: 'Alder Falls',
    clubhouse: { lat: 41.585, lng: -89.035 },
    lines: [
      [[-40, 40], [-70, 270], [-130, 385]],
      [[-150, 440], [-385, 490], [-540, 455], [-620, 410]],
      [[-670, 380], [-700, 225]],
      [[-720, 170], [-735, -65], [-675, -210]],
      [[-615, -170], [-605, 50], [-585, 155]],
      [[-560, 215], [-400, 365], [-270, 370]],
      [[-225, 320], [-325, 220]],
      [[-375, 185], [-475, -35], [-470, -190], [-420, -270]],
      [[-365, -235], [-225, -50], [-90, -15]],
      [[50, 45], [70, 275], [45, 410]],
      [[85, 460], [250, 495]],
      [[305, 505], [540, 455], [660, 345], [690, 260]],
      [[705, 205], [725, -20], [700, -120]],
      [[680, -180], [490, -320], [330, -335]],
      [[365, -255], [545, -115], [590, 5]],
      [[590, 65], [545, 205]],
      [[515, 275], [305, 360], [185, 325]],
      [[225, 265], [300, 40], [205, -80], [105, -85]],
    ],
    strokeIndexes: {
      men: [7, 9, 15, 1, 13, 11, 17, 5, 3, 8, 14, 6, 16, 2, 10, 18, 12, 4],
      women: [9, 3, 15, 5, 13, 11, 17, 1, 7, 8, 16, 4, 14, 6, 10, 18, 12, 2],
    },
    tees: [
      { name: 'Blue', share: 1, men: [72.4, 132] },
      { name: 'White', share: 0.93, men: [70.3, 126], women: [76.1, 135] },
      { name: 'Red', share: 0.8, women: [71.2, 123] },
    ],
    ponds: [[-135, 205, 52], [-672, 288, 36], [-330, 60, 75], [440, 120, 85], [185, 455, 36], [160, -30, 34], [500, -235, 36], [-480, 530, 40]],
    stream: [],
    woodedness: 0.9,
    sandiness: 0.5,
  },
  oldQuarry: {
    name: 'Old Quarry Links',
    city: 'Stonehaven Mills',
    clubhouse: { lat: 41.655, lng: -89.17 },
    lines: [
      [[40, 20], [265, 45], [385, 35]],
      [[430, 60], [650, 130], [790, 125]],
      [[830, 170], [965, 235]],
      [[1010, 260], [1245, 290], [1400, 350], [1465, 405]],
      [[1500, 450], [1560, 665], [1535, 760]],
      [[1490, 810], [1320, 830]],
      [[1290, 770], [1400, 570], [1370, 455]],
      [[1310, 440], [1215, 650], [1125, 770]],
      [[1060, 790], [1060, 550], [1010, 400], [935, 350]],
      [[900, 400], [935, 625], [900, 755]],
      [[850, 775], [725, 740]],
      [[700, 690], [790, 475], [780, 320]],
      [[715, 285], [660, 495], [590, 575]],
      [[570, 650], [330, 640], [180, 590], [110, 540]],
      [[165, 490], [400, 515], [520, 440]],
      [[565, 400], [605, 240]],
      [[535, 215], [360, 365], [205, 380]],
      [[235, 305], [50, 175], [-55, 110]],
    ],
    strokeIndexes: {
      men: [11, 5, 17, 7, 13, 15, 9, 1, 3, 10, 18, 2, 14, 8, 6, 16, 4, 12],
      women: [11, 7, 17, 1, 13, 15, 9, 5, 3, 10, 18, 4, 14, 2, 8, 16, 6, 12],
    },
    tees: [
      { name: 'Blue', share: 1, men: [71.6, 128] },
      { name: 'White', share: 0.93, men: [69.5, 122], women: [75.2, 130] },
      { name: 'Red', share: 0.81, women: [70.6, 119] },
    ],
    ponds: [[1180, 440, 70], [400, 200, 45]],
    stream: [[400, 200], [345, 120], [325, 40], [340, -40], [300, -130]],
    woodedness: 0.3,
    sandiness: 0.95,
  },
  larkMeadow: {
    name: 'Lark Meadow',
    city: 'Alder Falls',
    clubhouse: { lat: 41.61, lng: -89.075 },
    lines: [
      [[20, 40], [40, 255], [20, 350]],
      [[55, 395], [190, 425]],
      [[240, 430], [465, 375], [570, 265], [590, 190]],
      [[595, 135], [580, -85], [510, -175]],
      [[455, -195], [305, -205]],
      [[345, -140], [465, 30], [470, 150]],
      [[440, 215], [250, 315], [160, 305]],
      [[165, 240], [320, 90], [315, -15]],
      [[275, -70], [75, -105], [-20, -60]],
    ],
    strokeIndexes: { men: [5, 9, 2, 1, 8, 3, 7, 4, 6], women: [5, 9, 1, 2, 8, 3, 7, 4, 6] },
    tees: [
      { name: 'White', share: 1, men: [34.2, 116] },
      { name: 'Red', share: 0.85, women: [34.5, 114] },
    ],
    ponds: [[150, 75, 60], [375, -240, 30]],
    stream: [[150, 75], [110, 150], [30, 130], [-70, 160], [-130, 140]],
    woodedness: 0.65,
    sandiness: 0.35,
  },
} satisfies Record<string, CoursePlan>;
