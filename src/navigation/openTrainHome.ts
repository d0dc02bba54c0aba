import type { RootNavigation } from './routes';

/** Closes every flow and shows the first screen of the Train tab. */
export function openTrainHome(navigation: Pick<RootNavigation, 'popTo'>): void {
  navigation.popTo('Tabs', { screen: 'TrainTab', params: { screen: 'TrainHome', pop: true } });
}
