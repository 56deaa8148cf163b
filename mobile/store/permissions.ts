import { alertPermission, askForAlerts } from '../device/alerts';
import { askForLocation, canShowTracking, locationPermission } from '../device/tracking';
import { queries } from './queries';
import { reduxStore } from './store';

const readPermissions = async () => ({
  alerts: await alertPermission(),
  location: await locationPermission(),
  canShowTracking: await canShowTracking(),
});

const { usePermissionsQuery, util } = queries.enhanceEndpoints({ addTagTypes: ['permissions'] }).injectEndpoints({
  endpoints: (build) => ({
    permissions: build.query<Awaited<ReturnType<typeof readPermissions>>, object>({
      queryFn: async () => ({ data: await readPermissions() }),
      providesTags: ['permissions'],
    }),
  }),
});

/** What the device allows; undefined until it has answered. */
export const usePermissions = () => usePermissionsQuery({}).data;

export const refreshPermissions = () => void reduxStore.dispatch(util.invalidateTags(['permissions']));

export const allowAlerts = () => askForAlerts().finally(refreshPermissions);

export const allowLocation = () => askForLocation().finally(refreshPermissions);
