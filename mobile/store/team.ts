import type { invitation, Invite, IssuedCode, passwordChange } from '@sales-crm/core/team/credentials';
import { useCallback, useEffect, useState } from 'react';
import type { z } from 'zod';
import { useViewer } from './hooks';
import { reasonOf } from './toasts';
import { currentWorkspace } from './workspace';

const api = () => currentWorkspace().api;

export const createInvite = (data: z.output<typeof invitation>) =>
  api().request<IssuedCode>({ method: 'POST', url: '/invites', data });

export const revokeInvite = (id: string) => api().request({ method: 'DELETE', url: `/invites/${id}` });

export const issueResetCode = (userId: string) =>
  api().request<IssuedCode>({ method: 'POST', url: `/users/${userId}/reset-code`, data: {} });

export const changePassword = (data: z.output<typeof passwordChange>) =>
  api().replaceSession({ method: 'PUT', url: '/users/me/password', data });

export const serverAddress = () => api().address;

/** The unused invites, which only the server knows. */
export function useInvites() {
  const [state, setState] = useState<{ invites: Invite[]; problem?: string }>({ invites: [] });
  const reload = useCallback(
    () =>
      api()
        .request<{ invites: Invite[] }>({ url: '/invites' })
        .then(setState, (error: unknown) => setState({ invites: [], problem: reasonOf(error) })),
    [],
  );
  // Each newcomer has used one up.
  const headcount = useViewer().users.size;
  useEffect(() => void reload(), [reload, headcount]);
  return { ...state, reload };
}
