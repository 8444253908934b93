// GHIN's vendor API as the open-source client @spicygolf/ghin records it. Like GHIN, it stores a repeated score twice.
import { randomUUID } from 'node:crypto';
import express from 'express';
import { serveLocally } from './localServer';

const VENDOR = { email: 'vendor@parlark.test', password: 'vendor-password' };

const teeSet = (id, name, gender, rating, slope) => ({
  TeeSetRatingId: id,
  TeeSetRatingName: name,
  Gender: gender,
  TotalPar: 72,
  Ratings: [
    { RatingType: 'Total', CourseRating: rating, SlopeRating: slope },
    { RatingType: 'Front', CourseRating: rating / 2 + 0.2, SlopeRating: String(slope + 2) },
    { RatingType: 'Back', CourseRating: rating / 2 - 0.2, SlopeRating: String(slope - 2) },
  ],
});

const TEE_SETS = [
  teeSet(901, 'White', 'Male', 72, 113),
  teeSet(902, 'White', 'Female', 77, 131),
  teeSet(903, 'Blue', 'Male', 74, 130),
];

const COURSES = [
  { CourseID: 11, FullName: 'Test Links Golf Club', GeoLocationLatitude: 52.1, GeoLocationLongitude: '-1.2' },
  { CourseID: 12, FullName: 'Test Links GC', City: 'Reno', GeoLocationLatitude: 39.5, GeoLocationLongitude: -119.8 },
  { CourseID: 21, FullName: 'Twin Lakes - North' },
  { CourseID: 22, FullName: 'Twin Lakes - South' },
];

function problemsWith(score) {
  const isNine = ['F9', 'B9'].includes(score.tee_set_side);
  const numbers = Array.from({ length: isNine ? 9 : 18 }, (_, at) => at + (score.tee_set_side === 'B9' ? 10 : 1));
  const checks = {
    course_id: COURSES.some(({ CourseID }) => String(CourseID) === score.course_id),
    tee_set_id: TEE_SETS.some(({ TeeSetRatingId }) => String(TeeSetRatingId) === score.tee_set_id),
    tee_set_side: isNine || score.tee_set_side === 'All18',
    number_of_holes: score.number_of_holes === String(numbers.length),
    gender: ['M', 'F'].includes(score.gender),
    score_type: ['H', 'A', 'T'].includes(score.score_type),
    played_at: /^\d{4}-(0[3-9]|1[01])-\d\d$/.test(score.played_at),
    hole_details: (score.hole_details?.map((hole) => hole.hole_number) ?? numbers).join() === numbers.join(),
  };
  return Object.keys(checks).filter((field) => !checks[field]);
}

export async function startGhinServer() {
  const ghin = {
    /** By number: `{ index, consent, consentEmail }`. */
    golfers: new Map(),
    scores: [],
    tokens: new Set(),
    /** Stands in for the next post's handling. `accept` stores the score. */
    nextPost: null,
    scoresOf: (number) => ghin.scores.filter(({ golfer_id }) => golfer_id === number),
  };

  const api = express.Router().use(express.json());
  api.post('/users/login.json', ({ body: { user } }, response) => {
    if (user.email !== VENDOR.email || user.password !== VENDOR.password) return response.status(401).json({});
    const token = randomUUID();
    ghin.tokens.add(token);
    response.json({ token, user: { id: 1 } });
  });
  api.use(({ headers }, response, next) =>
    ghin.tokens.has(headers.authorization?.replace('Bearer ', '')) ? next() : response.status(401).json({}),
  );

  api.post('/users/golfers/:number/request_golfer_product_access.json', ({ params, body }, response) => {
    const golfer = ghin.golfers.get(params.number);
    Object.assign(golfer, { consentEmail: body.email }, golfer.consent !== 'approved' && { consent: 'pending' });
    response.json({ success: 'Sent.' });
  });
  api.delete('/users/golfers/:number/revoke_golfer_product_access.json', ({ params }, response) => {
    ghin.golfers.get(params.number).consent = 'inactive';
    response.json({ success: 'Revoked.' });
  });
  // Only one client was seen to filter by golfer_id, so this lists everyone.
  api.get('/users/accesses.json', (_request, response) => {
    const asked = [...ghin.golfers].filter(([, { consent }]) => consent);
    response.json({
      golfers: asked.map(([id, { consent }]) => ({ golfer: { id }, user_access: { gpa_status: consent } })),
    });
  });
  api.get('/golfers/search.json', ({ query: { golfer_id } }, response) => {
    const golfer = ghin.golfers.get(golfer_id);
    const row = (is_home_club) => ({ ghin: Number(golfer_id), handicap_index: golfer.index, is_home_club });
    response.json({ golfers: golfer ? [row(false), row(true)] : [] });
  });

  api.get('/crsCourseMethods.asmx/SearchCourses.json', ({ query }, response) => {
    response.json({
      courses: COURSES.filter(({ FullName }) => FullName.toLowerCase().includes(query.name.toLowerCase())),
    });
  });
  api.get('/crsCourseMethods.asmx/GetCourseDetails.json', ({ query }, response) => {
    response.json({ CourseId: Number(query.course_id), TeeSets: TEE_SETS });
  });

  api.get('/scores.json', ({ query }, response) => {
    const scores = ghin
      .scoresOf(query.golfer_id)
      .filter(({ played_at }) => played_at >= query.from_date_played && played_at <= query.to_date_played);
    response.json({ scores, total_count: scores.length });
  });
  api.post(['/scores/hbh.json', '/scores/adjusted.json'], ({ body, path }, response) => {
    const problems = problemsWith(body);
    if (path.includes('hbh') !== 'hole_details' in body) problems.push('hole_details');
    if (problems.length > 0) {
      return response
        .status(400)
        .json({ errors: Object.fromEntries(problems.map((field) => [field, ['is invalid']])) });
    }
    const accept = () => {
      const gross = body.hole_details?.reduce((total, { raw_score }) => total + Math.min(raw_score, 7), 0);
      const score = { adjusted_gross_score: gross, ...body, id: 5000 + ghin.scores.length, status: 'Validated' };
      ghin.scores.push(score);
      return { score };
    };
    const handle = ghin.nextPost ?? (() => response.json(accept()));
    ghin.nextPost = null;
    handle({ accept, response });
  });

  const { url, close } = await serveLocally(express().use('/api/v1', api));
  const environment = { GHIN_API_URL: `${url}/api/v1`, GHIN_EMAIL: VENDOR.email, GHIN_PASSWORD: VENDOR.password };
  return Object.assign(ghin, { environment, close });
}
