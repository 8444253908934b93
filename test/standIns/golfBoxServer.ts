// GolfBox as the Danish Golf Union's integration guide describes it. Like GolfBox, it checks nothing in a scorecard.
import { hash, randomUUID } from 'node:crypto';
import express from 'express';
import { PARS } from '../support/golf';
import { serveLocally } from './localServer';

const ACCOUNT = { username: 'parlark', password: 'vendor-password', clientId: 'parlark-client' };

const tee = (ID, Gender, rating, pars = PARS) => ({
  ID,
  Name: 'White',
  Gender,
  CourseRating: String(rating * 10000),
  SlopeRating: 113,
  IsNineHole: pars.length === 9,
  Holes: pars.map((Par, at) => ({ Number: at + 1, Par })),
});

const version = (TemplateID, Version, ActivationDate, Tees, IsHcpQualifying = true) => {
  return { TemplateID, ID: randomUUID(), Name: TemplateID, Version, ActivationDate, IsHcpQualifying, Tees };
};

const COURSES = [
  version('main', 3, '20990101T220000', [tee('future-men', 2, 72)]),
  version('main', 2, '20250622T220000', [tee('main-men', 2, 72), tee('main-women', 1, 77)]),
  version('main', 1, '20200101T220000', [tee('old-men', 2, 72)]),
  version('front', 1, '20250622T220000', [tee('front-men', 2, 36, PARS.slice(0, 9))]),
  version('winter', 1, '20250101T220000', [tee('winter-men', 2, 72)], false),
];

export async function startGolfBoxServer() {
  const grants = new Map();
  const golfBox = {
    /** The member that each access token belongs to. */
    tokens: new Map(),
    scorecards: [],
    password: ACCOUNT.password,
    nextPost: null,

    /** What the golfer's sign-in on the approval page would send back. */
    approve(approvalUrl, UnionID, Handicap = '158000') {
      const request = Object.fromEntries(new URL(approvalUrl).searchParams);
      const code = randomUUID();
      grants.set(code, { request, member: { Handicap, HandicapStatus: 3, Memberships: [{ UnionID }] } });
      return { code, state: request.state };
    },
  };

  const app = express();
  app.get('/connect/authorize', ({ originalUrl, query }, response) => {
    const back = new URLSearchParams(golfBox.approve(url + originalUrl, '12-345'));
    response.send(`<a href="${query.redirect_uri}?${back}">Approve as 12-345</a>`);
  });
  app.post('/connect/token', express.urlencoded(), ({ body }, response) => {
    const { request, member } = grants.get(body.code) ?? {};
    grants.delete(body.code);
    const isSound =
      body.grant_type === 'authorization_code' &&
      body.client_id === ACCOUNT.clientId &&
      body.redirect_uri === request?.redirect_uri &&
      hash('sha256', body.code_verifier, 'base64url') === request.code_challenge;
    if (!isSound) return response.status(400).json({ error: 'invalid_grant' });
    const access_token = randomUUID();
    golfBox.tokens.set(access_token, member);
    response.json({ access_token, expires_in: 31536000, token_type: 'Bearer' });
  });

  const api = express
    .Router()
    .use(express.json(), ({ headers }, response, next) =>
      headers.authorization === `Basic ${btoa(`${ACCOUNT.username}:${golfBox.password}`)}`
        ? next()
        : response.sendStatus(401),
    );
  api.get('/Clubs', (_request, response) =>
    response.json([
      { ID: 'club-1', Name: 'Test Links Golf Klub', City: 'Nimtofte' },
      { ID: 'club-2', Name: 'Søllerød Golfklub', City: null },
    ]),
  );
  api.get('/Clubs/:id/Courses', (_request, response) => response.json(COURSES));
  api.use(({ headers }, response, next) => (golfBox.tokens.has(headers.token) ? next() : response.sendStatus(401)));
  api.get('/clubs/Golfer_ByAccessToken', ({ headers }, response) => response.json(golfBox.tokens.get(headers.token)));
  api.post('/Clubs/Members/ExchangedScorecards', ({ body }, response) => {
    const accept = () => golfBox.scorecards.push(...body);
    const handle = golfBox.nextPost ?? (() => accept() && response.json(body));
    golfBox.nextPost = null;
    handle({ accept, response });
  });

  const { url, close } = await serveLocally(app.use('/parlark', api));
  const environment = {
    PUBLIC_URL: 'https://golf.parlark.test',
    GOLFBOX_AUTH_URL: url,
    GOLFBOX_API_URL: `${url}/parlark`,
    GOLFBOX_USERNAME: ACCOUNT.username,
    GOLFBOX_PASSWORD: ACCOUNT.password,
    GOLFBOX_CLIENT_ID: ACCOUNT.clientId,
    GOLFBOX_TOKEN_KEY: 'ab'.repeat(32),
  };
  return Object.assign(golfBox, { environment, close });
}
