import { createTable, type Migrating } from '@sales-crm/core/database/ddl';

export async function createAuth(db: Migrating) {
  await createTable(db, 'credentials', {
    columns: {
      userId: 'text not null',
      orgId: 'text not null',
      email: 'text not null',
      passwordHash: 'text not null',
      pushToken: 'text',
    },
    primaryKey: ['email'],
    indexes: [['userId']],
  });
  await createTable(db, 'refreshTokens', {
    columns: {
      hash: 'text not null',
      userId: 'text not null',
      orgId: 'text not null',
      parentHash: 'text',
      expiresAt: 'text not null',
    },
    primaryKey: ['hash'],
    indexes: [['userId']],
  });
  await createTable(db, 'invites', {
    columns: {
      id: 'text not null',
      orgId: 'text not null',
      codeHash: 'text not null',
      role: 'text not null',
      managerId: 'text',
      createdBy: 'text not null',
      expiresAt: 'text not null',
    },
    indexes: [['codeHash'], ['orgId']],
  });
  await createTable(db, 'resetCodes', {
    columns: { userId: 'text not null', orgId: 'text not null', codeHash: 'text not null', expiresAt: 'text not null' },
    primaryKey: ['userId'],
  });
  await createTable(db, 'attempts', {
    columns: { key: 'text not null', userId: 'text', count: 'integer not null', resetAt: 'bigint not null' },
    primaryKey: ['key'],
    indexes: [['resetAt']],
  });
  await createTable(db, 'secrets', {
    columns: { name: 'text not null', value: 'text not null' },
    primaryKey: ['name'],
  });
}
