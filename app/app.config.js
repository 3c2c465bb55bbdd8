module.exports = {
  name: 'Activity Group Events',
  slug: 'activity-group-events',
  scheme: 'activitygroupevents',
  web: { output: 'single' },
};
