import type { Engine } from './database/tables';
import type { Settings } from './settings';
import { Directories } from './sync/Directories';
import { OrgWriter } from './sync/OrgWriter';

/** What routes and commands are given to work with. */
export function createServices(engine: Engine, settings: Settings, clock: () => Date = () => new Date()) {
  const directories = new Directories();
  return { engine, db: engine.db, settings, clock, directories, writer: new OrgWriter(engine.db, directories, clock) };
}

export type Services = ReturnType<typeof createServices>;
