import { useNavigation } from '@react-navigation/native';

import { Page, type PageProps } from './Page';

/** A page pushed over the tabs, with a back button. */
export function Screen(props: Omit<PageProps, 'onBack'>) {
  const navigation = useNavigation();
  return <Page {...props} onBack={navigation.goBack} />;
}
