export const TABS = [
  { route: 'index', label: 'tabs.home', icon: 'home-outline' },
  { route: 'rooms', label: 'tabs.rooms', icon: 'chatbubbles-outline' },
  { route: 'friends', label: 'tabs.friends', icon: 'people-outline' },
  { route: 'history', label: 'tabs.history', icon: 'time-outline' },
  { route: 'progress', label: 'tabs.progress', icon: 'stats-chart-outline' },
] as const;
