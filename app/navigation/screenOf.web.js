import { useEffect } from 'react';
import { Header, Loading, Screen } from '../components/ui';
import { laterFile } from '../utils/laterFile';
import * as firstScreens from './firstScreens';

const file = laterFile(() => import('./laterScreens'));

export const fetchScreens = file.fetch;

function LaterScreen(props) {
  const { name } = props.route;
  const Component = file.useExports()?.[name];
  useEffect(() => void file.fetch(), []);
  if (Component) return <Component {...props} />;
  return (
    <Screen header={name !== 'Tabs' && <Header />}>
      <Loading />
    </Screen>
  );
}

/** The component of a route. */
export const screenOf = (name) => firstScreens[name] ?? LaterScreen;
