import { use, type ComponentType } from 'react';

type Props = { route: { name: string } };
type Screens = Record<string, ComponentType<Props>>;

let loaded: Screens | undefined;
let loading: Promise<Screens> | undefined;

export const loadScreens = () =>
  (loading ??= import('./screens').then(({ screens }) => (loaded = screens as unknown as Screens)));

/** Any screen that is not part of the first load, chosen by its route. */
export function LaterScreen(props: Props) {
  const Screen = (loaded ?? use(loadScreens()))[props.route.name] as ComponentType<Props>;
  return <Screen {...props} />;
}
