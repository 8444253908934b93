import type { RequestHandler } from 'express';

export interface StandIn<Service> {
  service: Service;
  /** Routes under `/dev` that the dev panel and tests control it by. */
  controls?: RequestHandler;
}
