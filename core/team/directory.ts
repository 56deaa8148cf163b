import { RowStore } from '../database/rows';
import type { Database, Row, TableName } from '../database/tables';

export type User = Row<'users'>;

/** An organisation's settings, people and stages: small, and needed by nearly every rule and screen. */
export interface Directory {
  org: Row<'organisations'>;
  users: ReadonlyMap<string, User>;
  /** In pipeline order, removed ones included so that history keeps their names. */
  stages: readonly Row<'stages'>[];
}

export const directoryTables: readonly TableName[] = ['organisations', 'users', 'stages'];

/** A user within her organisation. */
export interface Viewer extends Directory {
  user: User;
  /** She and everyone below her at any depth; for an admin, everyone. */
  team: ReadonlySet<string>;
}

export async function loadDirectory(db: Database, orgId: string): Promise<Directory | null> {
  // These tables hold no amounts, so the currency plays no part in reading them.
  const store = new RowStore(db, '');
  const org = await store.get('organisations', orgId);
  if (!org) return null;
  const users = await store.where('users', 'orgId', orgId);
  const stages = await store.where('stages', 'orgId', orgId);
  return {
    org,
    users: new Map(users.sort((a, b) => a.name.localeCompare(b.name)).map((user) => [user.id, user])),
    stages: stages.sort((a, b) => a.order - b.order || a.id.localeCompare(b.id)),
  };
}

/** Everyone above a user in the reporting line, nearest first. */
export function managersAbove({ users }: Directory, userId: string): User[] {
  const line: User[] = [];
  let manager = users.get(users.get(userId)?.managerId ?? '');
  while (manager && !line.includes(manager)) {
    line.push(manager);
    manager = users.get(manager.managerId ?? '');
  }
  return line;
}

/** A user and everyone below her in the reporting line. */
export const reportingTree = (directory: Directory, userId: string) =>
  [...directory.users.keys()].filter(
    (id) => id === userId || managersAbove(directory, id).some((manager) => manager.id === userId),
  );

export function viewerOf(directory: Directory, userId: string): Viewer | null {
  const user = directory.users.get(userId);
  if (!user) return null;
  const team = {
    admin: () => directory.users.keys(),
    manager: () => reportingTree(directory, userId),
    rep: () => [userId],
  }[user.role]();
  return { org: directory.org, users: directory.users, stages: directory.stages, user, team: new Set(team) };
}

/** Whom to tell about a user's work: her nearest active manager, else the admins. */
export function escalationTo(directory: Directory, userId: string): string[] {
  const manager = managersAbove(directory, userId).find(({ active, role }) => active && role !== 'rep');
  if (manager) return [manager.id];
  return [...directory.users.values()].filter(({ active, role }) => active && role === 'admin').map(({ id }) => id);
}

/** The people whom a viewer may give work to. */
export const activeTeam = ({ users, team }: Viewer) =>
  [...users.values()].filter(({ id, active }) => active && team.has(id));

/** Whom a user may report to without the line running in a circle. With no id, whom a newcomer may. */
export const eligibleManagers = (viewer: Viewer, userId?: string) =>
  activeTeam(viewer).filter(
    ({ id, role }) =>
      role !== 'rep' && id !== userId && !managersAbove(viewer, id).some((above) => above.id === userId),
  );
