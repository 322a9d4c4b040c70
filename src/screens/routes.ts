export type RootStackParamList = {
  Tabs: undefined;
};
