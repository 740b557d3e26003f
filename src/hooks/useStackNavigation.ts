import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** A mapped type, because an interface does not satisfy `ParamListBase`. */
type RootParamList = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

/** Returns the navigation object with the root stack's typed actions. */
export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParamList>>();
}
