// Every page but Today. They load as one, once Today is showing: what separate parts share would load at start-up.
export { AddToDayPage } from './AddToDayPage';
export { CheckInPage } from './CheckInPage';
export { EditActivityPage } from './EditActivityPage';
export { EditCheckInPage } from './EditCheckInPage';
export { ItemTimePage } from './ItemTimePage';
export { LibraryPage } from './LibraryPage';
export { MakeRoomPage } from './MakeRoomPage';
export { NewActivityPage } from './NewActivityPage';
export { ReorderDayPage } from './ReorderDayPage';
export { ReorderLibraryPage } from './ReorderLibraryPage';
export { SchedulePage } from './SchedulePage';
export { SettingsPage } from './SettingsPage';
export { StatisticsPage } from './StatisticsPage';
export { SuggestionsPage } from './SuggestionsPage';
export { UnknownLinkPage } from './UnknownLinkPage';
export { WeatherPage } from './WeatherPage';
export { CheckInFlow } from '@/components/suggestions/CheckInFlow';
