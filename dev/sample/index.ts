import type { Project } from '@meokjul/domain/projects';
import { addDays, seoulDay } from '@meokjul/domain/seoul';
import type { RunningServer } from '../../server/src/server';
import type { movableClock } from '../server/clock';
import { addCast, type Cast } from './cast';
import { addChat } from './chat';
import { addContracts } from './contracts';
import { addDrawings } from './drawings';
import { addExtraQuotes } from './extraQuotes';
import { addPortfolio } from './portfolio';
import { addRequests } from './requests';
import { addSites, type SiteName } from './sites';

/** What each part of the sample firm is made with. */
export interface Story {
  server: RunningServer;
  cast: Cast;
  sites: Record<SiteName, Project>;
  /** Moves the server's clock to a Seoul time some days ago, and never past now. */
  at(daysAgo: number, time?: string): void;
}

/** Plays some weeks of a small firm's life through the real API. `onUsable` runs once its people, sites and logs exist. */
export async function fillSampleFirm(
  server: RunningServer,
  clock: ReturnType<typeof movableClock>,
  onUsable = () => {},
) {
  function at(daysAgo: number, time = '10:00') {
    const moment = Date.parse(
      `${addDays(seoulDay(Date.now()), -daysAgo)}T${time}+09:00`,
    );
    clock.set(new Date(Math.min(moment, Date.now())));
  }
  at(120);
  const cast = await addCast(server);
  const sites = await addSites({ cast, at });
  onUsable();
  for (const add of [
    addDrawings,
    addPortfolio,
    addRequests,
    addContracts,
    addExtraQuotes,
    addChat,
  ]) {
    at(0);
    await add({ server, cast, sites, at });
  }
  clock.reset();
  return cast;
}
