import type { TabScreenProps } from '../../navigation/routes';

export type AnalysisNavigation = TabScreenProps<'AnalysisHome'>['navigation'];
