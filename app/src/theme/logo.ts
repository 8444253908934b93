/** The mark: a lark taking off from a flagstick, its body the flag. Paths on a 100 by 100 grid. */
export const LOGO = {
  green: 'M8 92C20 80 52 78 70 92Z',
  stick: 'M33 30a2.5 2.5 0 0 1 5 0v56h-5z',
  lark: 'M38 31C44 36 50 37 55 36C49 28 46 17 48 6C58 11 66 20 69 30C71 25 75 22 80 23L78 17L85 23C87 24 88 26 89 27L97 29L89 33C87 47 76 56 62 55C53 55 45 56 38 60Z',
};
