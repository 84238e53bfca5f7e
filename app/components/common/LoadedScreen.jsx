import { Loaded } from './Loaded';
import { Screen } from './Screen';

/** Like Loaded, for `children(data)` that draw a Screen of their own. */
export function LoadedScreen({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen>
      <Loaded query={query} />
    </Screen>
  );
}
