-- What a live server has counted against its quotas. The key is a hash, so it holds no address.
create table quota_counters (
  key text collate "C" primary key,
  used int not null,
  resets_at timestamptz not null
);
