import { Screen } from '../components/common';
import { GreetingPanel } from '../components/Home/GreetingPanel';
import { useEmployee } from '../hooks/useEmployee';

export function Home() {
  return (
    <Screen headerless>
      <GreetingPanel employee={useEmployee()} />
    </Screen>
  );
}
