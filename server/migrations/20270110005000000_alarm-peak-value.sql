-- The worst value at peak_severity, with the threshold that applied to it. Both are null until the alarm's
-- first update; until then, value and threshold are the peak.
alter table alarms
  add column peak_value double precision,
  add column peak_threshold double precision;
