/** A watch as it is drawn, the same by day and by night. */
export const WATCH = { strap: '#2d7a4f', body: '#c9d3cc', glass: '#000000', text: '#ffffff', centre: '#6bd896' };
