import { CommonActions, useNavigation } from '@react-navigation/native';

/** Goes back or, on a screen opened by a link with nothing behind it, to the first screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) return navigation.goBack();
    const routes = navigation.getState()?.routeNames.slice(0, 1) ?? [];
    navigation.dispatch(CommonActions.reset({ routes: routes.map((name) => ({ name })) }));
  };
}
