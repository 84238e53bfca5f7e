import { useNavigation } from '@react-navigation/native';
import { requestFindings } from '../../utils/requestFindings';
import { Panel, Row } from '../common';

/** The balance, clock times and other requests that bear on a request. */
export function FindingsPanel({ request }) {
  const navigation = useNavigation();
  const findings = requestFindings(request);
  if (findings.length === 0) return null;
  return (
    <Panel rows>
      {findings.map(({ icon, text, warns, requestId }) => (
        <Row
          key={text}
          icon={icon}
          tone={warns ? 'warning' : 'neutral'}
          title={text}
          onPress={requestId && (() => navigation.push('RequestDetail', { id: requestId }))}
        />
      ))}
    </Panel>
  );
}
