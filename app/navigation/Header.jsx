import { TitleBar } from '../components/common';

export const renderHeader = ({ navigation, options, back }) => (
  <TitleBar
    title={options.title}
    wide={options.wide}
    onBack={options.onBack ?? (back && (() => navigation.goBack()))}
    right={options.headerRight?.({})}
  />
);
