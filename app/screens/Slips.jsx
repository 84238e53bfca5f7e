import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common';
import { SlipList } from '../components/Slips/SlipList';
import { useSlipList } from '../hooks/slips/useSlipList';

export function Slips() {
  const { t } = useTranslation();
  const list = useSlipList();
  return (
    <Screen scroll={false}>
      <SlipList list={list} emptyMessage={t(`slips.emptyOwn.${list.type}`)} />
    </Screen>
  );
}
